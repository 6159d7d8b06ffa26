import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Ajustes',
  blocking: 'Bloqueo',
  yourData: 'Tus datos',
  about: 'Acerca de',
  blockedApps: 'Apps bloqueadas',
  selectedCount_one: '{{count}} elegida',
  selectedCount_other: '{{count}} elegidas',
  blockingOff: 'Inactivo',
  dailyCap: 'Límite diario',
  dailyCapField: 'Minutos al día',
  dailyCapMessage: 'Lo máximo que puedes ganar en un día. Bajarlo no te quita nada.',
  notifications: 'Notificaciones',
  notificationsDenied: 'Las notificaciones están desactivadas en los ajustes del teléfono.',
  notificationsUndetermined: 'Upfront necesita tu permiso para enviar notificaciones.',
  openSystemSettings: 'Abrir ajustes',
  allowNotifications: 'Permitir',
  turnOff: 'Desactivar el bloqueo',
  turnOffTitle: '¿Desactivar el bloqueo?',
  turnOffMessage:
    'Tus apps se abrirán sin límite hasta que vuelvas a elegirlas. Conservas tus minutos y tu historial.',
  turnOffConfirm: 'Desactivar',
  turnOffCancel: 'Seguir bloqueando',
  export: 'Exportar historial',
  exporting: 'Preparando tu historial',
  reset: 'Borrar todos los datos',
  resetTitle: '¿Borrar todos los datos?',
  resetMessage_zero:
    'Se borran tus misiones y tu historial, y se desbloquean tus apps. No se puede deshacer. Una suscripción no se cancela.',
  resetMessage_one:
    'Se borran tu {{count}} minuto, tus misiones y tu historial, y se desbloquean tus apps. No se puede deshacer. Una suscripción no se cancela.',
  resetMessage_other:
    'Se borran tus {{count}} minutos, tus misiones y tu historial, y se desbloquean tus apps. No se puede deshacer. Una suscripción no se cancela.',
  resetConfirm: 'Borrar todo',
  resetCancel: 'Conservar mis datos',
  version: 'Upfront {{version}}',
};
