import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TicketWidth } from '@persiana/domain/printouts/renderTicket';
import { deviceStorage } from '@/persistence/deviceStorage';

/** The roll width of this device's printer. */
export const useTicketWidthStore = create<{ widthMm: TicketWidth }>()(
  persist((): { widthMm: TicketWidth } => ({ widthMm: 80 }), {
    name: 'ticketWidth',
    storage: createJSONStorage(() => deviceStorage),
  }),
);
