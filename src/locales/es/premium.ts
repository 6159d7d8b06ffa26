import type { premium as english } from '../en/premium';

export const premium: typeof english = {
  name: 'Upfront Premium',
  headline: 'Más formas\nde ganártelo',
  reasons: {
    missionLimit: 'Ya usaste tus {{limit}} misiones propias gratis.',
    template: 'Este paquete es parte de Premium.',
    challenge: 'Este reto es parte de Premium.',
    settings: 'El bloqueo siempre es gratis. Premium suma variedad.',
  },
  benefits: {
    missions: 'Misiones propias ilimitadas',
    templates: 'Todas las plantillas',
    challenges: 'Todos los retos',
  },
  plans: 'Planes',
  loadingPlans: 'Cargando planes',
  periods: { year: 'Anual', month: 'Mensual' },
  price: { year: '{{price}} / año', month: '{{price}} / mes' },
  buy: 'Comprar',
  restore: 'Restaurar',
  renewal: 'Se renueva automáticamente hasta que canceles en la tienda.',
  notices: {
    failed: {
      title: 'La compra no se completó',
      message: 'Sigues en el plan gratuito. Inténtalo de nuevo.',
    },
    unavailable: {
      title: 'Las compras no están disponibles',
      message:
        'Ahora no se puede usar la tienda aquí. El bloqueo y todo el plan gratuito siguen funcionando.',
    },
    offline: {
      title: 'No tienes conexión',
      message: 'Conéctate para comprar o restaurar. Todo lo demás funciona sin conexión.',
    },
    plansFailed: {
      title: 'Los planes no se cargaron',
      message: 'La tienda no respondió. Inténtalo de nuevo.',
    },
    restoreFailed: {
      title: 'No se pudo restaurar',
      message: 'La tienda no respondió. Inténtalo de nuevo.',
    },
    nothingToRestore: {
      title: 'Nada que restaurar',
      message: 'Esta cuenta de la tienda no tiene una suscripción activa.',
    },
    unconfirmed: {
      title: 'Tu compra está a salvo',
      message:
        'Aún no pudimos confirmarla. Upfront seguirá intentándolo y activará Premium en cuanto pueda.',
    },
    rejected: {
      title: 'No se pudo verificar la compra',
      message:
        'Sigues en el plan gratuito. Si te cobraron, prueba Restaurar más tarde o pide un reembolso en la tienda.',
    },
  },
  successTitle: 'Ya tienes Premium',
  successMessage: 'Todas las plantillas y los retos son tuyos, con misiones propias ilimitadas.',
  continue: 'Continuar',
  restored: 'Suscripción restaurada',
  freePlan: 'Plan gratuito',
  customMissions: '{{used}} de {{limit}} misiones propias',
  awaitingConfirmation: 'Premium se activará al confirmarlo en línea',
  check: 'Revisar',
  upgrade: 'Mejorar',
  activePlan: 'Premium',
  activeUntil: 'Activo hasta el {{date}}',
  subscription: 'Suscripción',
  manage: 'Gestionar suscripción',
  restorePurchases: 'Restaurar compras',
};
