export const offline = {
  unsynced: 'Sin sincronizar',
  unsyncedCount_one: '{{count}} venta sin sincronizar',
  unsyncedCount_other: '{{count, number}} ventas sin sincronizar',
  failedCount: '{{total}} con error',
  queue: {
    title: 'Sincronización',
    subtitle: 'Ventas que esperan en este dispositivo',
    connection: 'Conexión',
    online: 'Conectado',
    total: 'Total sin sincronizar',
    send: 'Enviar ahora',
    sent: 'Se enviaron todas las ventas.',
    stillQueued_one: 'Queda {{count}} venta sin enviar.',
    stillQueued_other: 'Quedan {{count, number}} ventas sin enviar.',
    failed: 'Con error',
    refusal: 'El servidor todavía no la registró. {{reason}}',
    advice: {
      kept: 'Una venta con error no se pierde: no la cargues de nuevo.',
      cashier:
        'Se reintenta sola. Si el error sigue, pedile a un encargado que ingrese en este dispositivo y la envíe.',
      manager:
        'Probá con «Enviar ahora». Si el error sigue, pasale el código de la venta y el mensaje a quien administra el servidor.',
    },
    warning: 'No borres los datos de la app ni del navegador hasta que se envíen.',
    others_one:
      'Hay {{count, number}} venta de otra persona. Se envía cuando ingrese en este dispositivo, o la envía un encargado de su sucursal.',
    others_other:
      'Hay {{count, number}} ventas de otras personas. Se envían cuando ingresen en este dispositivo, o las envía un encargado de su sucursal.',
    unreadable_one: 'Hay {{count}} registro dañado que no se puede enviar. Avisale a un encargado.',
    unreadable_other:
      'Hay {{count, number}} registros dañados que no se pueden enviar. Avisale a un encargado.',
    empty: {
      title: 'Está todo sincronizado',
      body: 'Si se corta la conexión, seguí vendiendo: las ventas esperan acá y se envían solas.',
      action: 'Ir a vender',
    },
  },
  columns: {
    sale: 'Venta',
    soldAt: 'Fecha',
    cashier: 'Cajero',
    customer: 'Cliente',
    findings: 'Motivo',
    status: 'Estado',
    total: 'Total',
  },
  saleTitle: 'Venta {{code}}',
  reviews: {
    title: 'Ventas para revisar',
    subtitle: 'Productos sin cargar y reglas incumplidas',
    filter: 'Estado',
    pending: 'Pendientes',
    resolved: 'Resueltas',
    resolver: 'Resolvió',
    heldNotice: 'Esta venta quedó retenida. No se factura hasta que la aceptes.',
    viewSale: 'Ver la venta',
    acknowledge: 'Marcar como revisada',
    acknowledgeAll: 'Marcar como revisadas ({{total}})',
    accept: 'Aceptar la venta',
    reverse: 'Anular la venta',
    confirm: {
      accepted: {
        title: '¿Aceptar la venta?',
        body: 'Queda firme al precio cobrado y, si llevaba factura, se emite ahora.',
        action: 'Aceptar',
      },
      reversed: {
        title: '¿Anular la venta?',
        body: 'La mercadería vuelve al stock, y lo cobrado o devuelto se revierte en la caja que la hizo.',
        action: 'Anular',
      },
    },
    empty: {
      title: 'No hay ventas para revisar',
      body: 'Acá aparecen las ventas de productos sin cargar, y las hechas sin conexión a las que les faltó stock, crédito o una autorización.',
    },
    emptyResolved: 'Todavía no resolviste ninguna',
  },
} as const;
