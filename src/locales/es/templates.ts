import type { templates as english } from '../en/templates';

export const templates: typeof english = {
  title: 'Plantillas',
  packCount: '{{count}} paquetes',
  summary: '{{count}} misiones · da hasta {{minutes}} min',
  add: 'Añadir',
  addMissing: 'Añadir {{count}} más',
  added: 'Añadida',
  getPremium: 'Obtener Premium',
  buttonLabel: '{{action}}: {{title}}',
  addedToast_one: '{{count}} misión añadida',
  addedToast_other: '{{count}} misiones añadidas',
  view: 'Ver',
  titles: {
    deskReset: 'Pausa de escritorio',
    morningMove: 'Mañana activa',
    bodyBasics: 'Fuerza básica',
    quietSeat: 'En la silla, sin ruido',
    strongCore: 'Centro fuerte',
    cardioBurst: 'Cardio exprés',
    windDown: 'Fin del día',
    loosenUp: 'Suelta el cuerpo',
  },
};
