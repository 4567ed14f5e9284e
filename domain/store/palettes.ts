/** The colours that the editor offers. A new store starts with the first pair. */
export const STORE_PALETTES = [
  { name: 'sky', brandColor: '#1565B0', backgroundColor: '#FFFFFF' },
  { name: 'yerba', brandColor: '#1F5C3F', backgroundColor: '#F6F7F1' },
  { name: 'ceibo', brandColor: '#B3271E', backgroundColor: '#FCF8F3' },
  { name: 'jacaranda', brandColor: '#6A44B8', backgroundColor: '#FAF8FE' },
  { name: 'sunflower', brandColor: '#FFC933', backgroundColor: '#FFFFFF' },
  { name: 'night', brandColor: '#F2A7B8', backgroundColor: '#1E1C22' },
] as const;
