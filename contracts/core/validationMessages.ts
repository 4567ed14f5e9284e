import { z } from 'zod';

const REQUIRED_MESSAGE = 'Completá este dato.';

function describeMinimum(origin: string, minimum: number): string {
  if (origin === 'string') {
    return minimum === 1 ? REQUIRED_MESSAGE : `Escribí al menos ${minimum} caracteres.`;
  }
  if (origin === 'array') {
    return minimum === 1 ? 'Agregá al menos uno.' : `Agregá al menos ${minimum}.`;
  }
  return `Tiene que ser ${minimum} o más.`;
}

function describeMaximum(origin: string, maximum: number): string {
  if (origin === 'string') return `Puede tener hasta ${maximum} caracteres.`;
  if (origin === 'array') return `Se admiten hasta ${maximum} elementos.`;
  return `Tiene que ser ${maximum} o menos.`;
}

// Default messages for every schema, shared by the app's forms and the server's 422 replies.
z.config({
  customError: (issue) => {
    if (issue.input === undefined || issue.input === null) return REQUIRED_MESSAGE;
    switch (issue.code) {
      case 'too_small':
        return describeMinimum(issue.origin, Number(issue.minimum));
      case 'too_big':
        return describeMaximum(issue.origin, Number(issue.maximum));
      case 'invalid_value':
        return 'Elegí una de las opciones.';
      case 'invalid_type':
        if (issue.expected === 'int') return 'Escribí un número entero.';
        return issue.expected === 'number' ? 'Escribí un número válido.' : 'El dato no es válido.';
      default:
        return 'El formato no es válido.';
    }
  },
});
