export const overrides = {
  request: {
    title: 'Autorización de un encargado',
    manager: 'Autoriza',
    pin: 'PIN',
    submit: 'Autorizar',
    offline:
      'El PIN se comprueba en el servidor, así que necesitás conexión para autorizar. Esperá a que vuelva, o cerrá esta ventana: no se pierde lo que cargaste.',
    noManagers: {
      title: 'Ningún encargado de esta sucursal tiene PIN',
      body: 'Pedile a un encargado que cree el suyo en Ajustes, PIN de autorización.',
    },
  },
  pin: {
    title: 'PIN de autorización',
    own: 'Tu PIN',
    purpose:
      'Con tu PIN autorizás descuentos, devoluciones, anulaciones y ventas por encima del límite de crédito desde la caja de otra persona. Si te lo olvidaste, creá uno nuevo.',
    isSet: 'Con PIN',
    isMissing: 'Sin PIN',
    create: 'Crear PIN',
    change: 'Cambiar PIN',
    newPin: 'PIN nuevo',
    hint: '{{length}} números. No lo compartas.',
    repeatedPin: 'Repetí el PIN',
    saved: 'Guardamos tu PIN.',
    others: 'Otros encargados',
    reset: 'Blanquear',
    resetTitle: '¿Blanquear el PIN de {{name}}?',
    resetBody:
      'Deja de servir ahora mismo. Para volver a autorizar va a tener que crear uno nuevo.',
  },
} as const;
