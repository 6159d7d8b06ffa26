import type { blocking as english } from '../en/blocking';

export const blocking: typeof english = {
  off: 'Bloqueo desactivado',
  explainer: {
    message: 'Sin acceso a Tiempo de uso, Upfront no puede bloquear nada.',
    missions: 'Las misiones siguen dando minutos',
    stats: 'Tu progreso sigue contando',
    apps: 'Tus apps quedan abiertas',
  },
  disclosure: {
    title: 'Dos permisos para bloquear tus apps',
    message:
      'Upfront comprueba qué app está en pantalla, incluso con Upfront cerrada, para mostrar el bloqueo y contar tus minutos. Esto nunca sale de tu teléfono.',
    usageAccess: {
      title: 'Acceso al uso',
      message: 'Detecta cuándo abres una app bloqueada',
      action: 'Aceptar y dar acceso al uso',
    },
    overlay: {
      title: 'Mostrar sobre otras apps',
      message: 'Cubre la app bloqueada',
      action: 'Permitir sobre otras apps',
    },
    step: '{{number}}. {{title}}',
    allowed: 'Listo',
    hint: 'En la página que se abre, activa Upfront y vuelve aquí.',
  },
  causes: {
    unavailable: 'Este dispositivo no puede bloquear apps. Aún puedes ganar minutos.',
    revoked_screenTime: 'Se quitó el acceso a Tiempo de uso. Aún puedes ganar minutos.',
    revoked_usageAccess:
      'Se quitó el acceso al uso o el permiso de superposición. Aún puedes ganar minutos.',
    notAuthorized_screenTime: 'Upfront necesita acceso a Tiempo de uso. Aún puedes ganar minutos.',
    notAuthorized_usageAccess: 'Upfront necesita acceso al uso. Aún puedes ganar minutos.',
    noSelection: 'No has elegido apps. Aún puedes ganar minutos.',
    enforcementFailed: 'Tu teléfono no aplicó el bloqueo. Aún puedes ganar minutos.',
  },
  reauthorize: 'Reautorizar',
  allowAccess: 'Dar acceso',
  chooseApps: 'Elegir apps',
  picker: {
    title: 'Bloqueo',
    selected_one: 'seleccionada',
    selected_other: 'seleccionadas',
    apps: 'Apps',
    categories: 'Categorías',
    websites: 'Sitios web',
    privacy: 'Esta lista nunca sale de tu teléfono.',
    emptyHint: 'Elige al menos una. La lista no sale del teléfono.',
    change: 'Cambiar selección',
    overLimitTitle: 'Has elegido demasiadas',
    overLimitMessage:
      'Tu iPhone puede bloquear hasta {{limit}} apps, {{limit}} categorías y {{limit}} sitios web. Quita algunas o elige una categoría entera.',
    endsSession: 'Al guardar un cambio se bloquean tus apps. Tus minutos siguen en el banco.',
    openFailedTitle: 'La lista no se abrió',
    openFailedMessage: 'Puede que Upfront haya perdido el acceso.',
  },
  appCount_one: '{{count}} app',
  appCount_other: '{{count}} apps',
  categoryCount_one: '{{count}} categoría',
  categoryCount_other: '{{count}} categorías',
  websiteCount_one: '{{count}} sitio web',
  websiteCount_other: '{{count}} sitios web',
};
