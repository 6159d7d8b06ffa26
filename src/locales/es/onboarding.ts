import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  skip: 'Saltar',
  next: 'Siguiente',
  continue: 'Continuar',
  position: 'Paso {{current}} de {{total}}',
  cards: {
    lock: {
      title: 'Bloquea lo que se come tu día',
      message: 'Elige las apps una vez. Siguen cerradas hasta que te ganes el tiempo.',
    },
    earn: {
      title: 'Primero, el esfuerzo',
      message: 'Muévete, respira o estírate un par de minutos. Cada misión te paga en minutos.',
    },
    spend: {
      title: 'Luego, los minutos',
      message: 'Úsalos cuando quieras. Al llegar a cero, el bloqueo vuelve solo.',
    },
  },
  promptReason: {
    screenTime:
      'Ahora tu iPhone pedirá acceso a Tiempo de uso. Upfront lo necesita para bloquear tus apps.',
    usageAccess: 'Ahora Upfront pedirá dos permisos que necesita para bloquear tus apps.',
  },
  continueWithoutBlocking: 'Continuar sin bloqueo',
  templatesTitle: 'Empieza con una plantilla',
  templatesMessage: 'Añade un paquete ya preparado y gana tus primeros minutos enseguida.',
};
