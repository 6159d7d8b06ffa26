import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  privacy: {
    title: 'Privacidad',
    sections: {
      stored: {
        heading: 'Lo que se queda en tu teléfono',
        text: 'Tus misiones, minutos, sesiones, retos, ajustes y la lista de apps bloqueadas se guardan solo en este teléfono, y en su copia de seguridad si usas una. No hay cuenta, publicidad ni analítica.',
      },
      seen: {
        heading: 'Lo que Upfront puede ver',
        text: 'En iPhone, Tiempo de uso entrega a Upfront códigos en lugar de nombres de apps y le avisa de cada minuto que usas. En Android, Upfront comprueba qué app está en pantalla para mostrar el bloqueo y contar minutos. Solo guarda la cuenta.',
      },
      sent: {
        heading: 'Lo que se envía',
        text: 'Para comprobar si tienes Premium, Upfront envía a nuestro servidor un código aleatorio creado para esta instalación. Al comprar o restaurar, también envía el recibo de la tienda, que verificamos con Apple o Google. Como en cualquier conexión, el servidor ve tu dirección IP.',
      },
      server: {
        heading: 'Lo que guarda nuestro servidor',
        text: 'Solo si compras o restauras: una huella irreversible de ese código y el identificador, el producto, el estado y las fechas de la suscripción. Nunca recibimos tu nombre ni tus datos de pago.',
      },
      control: {
        heading: 'Tú decides',
        text: 'Exportar historial comparte un archivo solo con la app que elijas. Borrar todos los datos los elimina de este teléfono. Se conservan el código aleatorio y cualquier compra pendiente de confirmar, para que no pierdas una suscripción.',
      },
    },
  },
  terms: {
    title: 'Condiciones',
    sections: {
      service: {
        heading: 'Qué hace Upfront',
        text: 'Upfront es una herramienta para tus propios hábitos. Depende del sistema de tu teléfono para bloquear apps y contar minutos, así que un bloqueo puede llegar tarde o desactivarse en los ajustes del teléfono. No le confíes la seguridad de nadie.',
      },
      safety: {
        heading: 'Las misiones y tu seguridad',
        text: 'Las misiones son sugerencias, no consejo médico. Elige las que te convengan, vigila tu entorno y para si notas dolor o mareo.',
      },
      minutes: {
        heading: 'Minutos',
        text: 'Los minutos no tienen valor monetario y no se pueden comprar ni transferir. Se guardan en tu teléfono, así que se pierden si eliminas la app o borras sus datos.',
      },
      subscription: {
        heading: 'Premium',
        text: 'Premium se cobra en tu cuenta de App Store o Google Play al precio indicado y se renueva hasta que canceles allí. La tienda gestiona los reembolsos. El bloqueo siempre es gratis y, cuando Premium termina, conservas todo lo que añadiste.',
      },
      warranty: {
        heading: 'Sin garantía',
        text: 'Upfront se ofrece tal cual, en la medida en que la ley lo permita. Nada de esto limita tus derechos como consumidor.',
      },
    },
  },
};
