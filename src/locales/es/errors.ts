import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  actionTitle: 'No se pudo completar',
  actionMessage: 'No se perdió nada. Revisa el espacio libre y reintenta.',
  loadTitle: 'No se pudo cargar',
  loadMessage: 'Tus datos siguen en este teléfono.',
  storageTitle: 'Upfront no puede abrir tus datos',
  storageMessage:
    'No se cambió ni se borró nada. Comprueba que el teléfono tenga espacio libre y reintenta.',
  tooNewTitle: 'Actualiza Upfront para continuar',
  tooNewMessage:
    'Tus datos se guardaron con una versión más reciente. Están intactos y se abrirán cuando actualices.',
  crashTitle: 'Algo salió mal',
  crashMessage: 'Tus minutos y tu historial están a salvo, y el bloqueo sigue funcionando.',
};
