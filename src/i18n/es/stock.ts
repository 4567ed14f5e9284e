export const stock = { notifications: { enable: 'Activar avisos' } } as const;
