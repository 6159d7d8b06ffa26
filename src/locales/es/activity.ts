import type { activity as english } from '../en/activity';

export const activity: typeof english = {
  title: 'Actividad',
  emptyTitle: 'Aún no hay nada',
  emptyMessage: 'Aquí verás cada minuto que ganes o uses.',
  took: 'duró {{duration}}',
  bonus: 'Bono de reto',
  blockedApps: 'Apps bloqueadas',
  bankFull: 'Banco lleno',
  bankLimit: 'El banco guarda hasta {{minutes}} min',
  bankLimitInline: 'guarda hasta {{minutes}} min',
  openSession: '{{start}} – ahora',
};
