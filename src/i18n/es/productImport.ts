export const productImport = {
  title: 'Importar productos',
  steps: {
    pick: 'Paso 1 de 3: elegí la planilla',
    review: 'Paso 2 de 3: revisá lo que leímos',
    confirm: 'Paso 3 de 3: confirmá los cambios',
    done: 'Importación terminada',
  },
  pick: {
    title: 'Traé tu lista tal como la tenés',
    body: 'Antes de guardar nada te mostramos qué se crea, qué cambia y qué filas tienen errores.',
    template: 'Bajar planilla modelo',
  },
  tips: {
    title: 'Cómo funciona',
    columns: {
      title: 'Alcanza con nombre y precio',
      body: 'Si hay códigos, stock, costo, precio mayorista, rubro, marca, talle o color, también los tomamos.',
    },
    stores: {
      title: 'Sirve la de tu tienda online',
      body: 'Las planillas de Tiendanube y Shopify entran con sus variantes.',
    },
    updates: {
      title: 'Repetila cuando cambien los precios',
      body: 'Los productos que ya tenés se actualizan, sin duplicarse.',
    },
  },
  columns: {
    product: 'Producto',
    code: 'Código',
    stock: 'Stock',
    price: 'Precio',
    variants: 'Variantes',
    changes: 'Cambios',
  },
  review: {
    ready_one: '1 producto listo para importar.',
    ready_other: '{{count, number}} productos listos para importar.',
    skipped_one: '1 fila tiene errores y se saltea.',
    skipped_other: '{{count, number}} filas tienen errores y se saltean.',
    noProducts: 'Ninguna fila tiene nombre y precio. Revisá las columnas o elegí otro archivo.',
    products: 'Productos',
    variants: 'Productos y sus variantes',
    stock: 'Stock: {{quantity}}',
    pending: {
      title: 'Falta un dato para leer la planilla',
      body: 'Cuando lo completes vas a ver acá tus productos.',
    },
    supplier: 'Proveedor de la lista',
    supplierHint: 'Después podés aumentar y reponer por proveedor.',
    continue: 'Continuar',
  },
  progress: {
    uploading: 'Enviando la planilla',
    comparing: 'Comparando con tu catálogo',
    committing: 'Guardando los productos',
  },
  totals: {
    count: '{{total, number}}',
    created: 'Nuevos',
    updated: 'Con cambios',
    unchanged: 'Sin cambios',
    skipped: 'Filas salteadas',
  },
  renames: {
    question_one:
      '«{{name}}» tiene el mismo código que tu producto «{{currentName}}». ¿Son el mismo producto?',
    question_other:
      '{{count, number}} productos tienen el código de uno tuyo, pero otro nombre. Por ejemplo, «{{name}}» y tu «{{currentName}}». ¿Son los mismos productos?',
    accept: 'Sí, actualizar',
    reject: 'No, crear aparte',
  },
  confirm: {
    updates: 'Se actualizan',
    creations: 'Se crean',
    variantCount: '{{total}} variantes',
    stockBranch: 'El stock de la planilla reemplaza al que esos productos tengan en {{branch}}.',
    newPriceLists_one: 'Se crea la lista de precios {{names}}.',
    newPriceLists_other: 'Se crean estas listas de precios: {{names}}.',
    nothingToImport: 'Esta planilla no trae nada nuevo para tu catálogo.',
    back: 'Atrás',
    submit_zero: 'Importar',
    submit_one: 'Importar 1 producto',
    submit_other: 'Importar {{count, number}} productos',
  },
  done: {
    summary_one: 'Listo: importamos 1 producto.',
    summary_other: 'Listo: importamos {{count, number}} productos.',
    showProducts: 'Ver productos',
  },
  negativeStock: {
    title: 'La planilla no traía stock',
    body: 'Los productos nuevos quedaron en 0. Para venderlos antes de contarlos, activá esta opción.',
    managerBody:
      'Los productos nuevos quedaron en 0. Para venderlos, cargá su stock o pedile a un administrador que permita vender sin stock.',
    label: 'Permitir vender sin stock',
    hint: 'El stock queda en negativo hasta que lo cargues.',
  },
  export: { label: 'Exportar planilla', preparing: 'Preparando la planilla…' },
} as const;
