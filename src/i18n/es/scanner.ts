export const scanner = {
  open: 'Escanear con la cámara',
  title: 'Escanear un código',
  hint: 'Apuntá al código de barras. Se lee solo.',
  denied:
    'Usamos la cámara solo para leer códigos de barras, y no tenemos permiso. Habilitala en los ajustes del dispositivo o escribí el código.',
  unavailable: 'No pudimos encender la cámara. Escribí el código.',
  code: 'Número del código',
  submit: 'Usar este código',
} as const;
