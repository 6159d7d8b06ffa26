import type { blocker as english } from '../en/blocker';

export const blocker: typeof english = {
  shieldTitle: 'Primero, el esfuerzo',
  shieldEmptyMessage:
    'Tu banco de tiempo está vacío. Completa una misión en Upfront para ganar minutos.',
  shieldBalanceMessage: 'Tienes {minutes} min. Desbloquea desde Upfront.',
  shieldCloseButton: 'Cerrar',
  shieldEarnButton: 'Ganar minutos',
  shieldOpenButton: 'Abrir Upfront',
  earnNotification: 'Toca para elegir una misión y ganar minutos.',
  unlockNotification: 'Toca para usar tu saldo de {minutes} min.',
  emptyNotification: 'Banco de tiempo vacío. Gana más minutos.',
  lastMinuteNotification: 'Queda un minuto en tu banco de tiempo.',
  pickerTitle: 'Elige qué bloquear',
  pickerCancel: 'Cancelar',
  pickerReload: 'Recargar',
  pickerDone: 'Listo',
  pickerSearch: 'Buscar apps',
  pickerNoResults: 'Ninguna app coincide con tu búsqueda.',
  pickerSelectedCount: 'Seleccionadas: {count}',
  serviceLocked: 'Bloqueado · {minutes} min en el banco',
  serviceSpending: 'Desbloqueado · saldo de {minutes} min',
  serviceChannelName: 'Estado del bloqueo',
  alertChannelName: 'Avisos del banco de tiempo',
};
