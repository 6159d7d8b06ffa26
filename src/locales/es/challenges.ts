import type { challenges as english } from '../en/challenges';

export const challenges: typeof english = {
  inProgress: 'En curso',
  openToJoin: 'Disponibles',
  finished: 'Terminados',
  bonus: 'Bono de +{{minutes}} min',
  bonusSuffix: 'de bono',
  progress: 'Llevas {{progress}} de {{required}} misiones',
  deadline: 'Hasta el {{deadline}} · en {{remaining}}',
  join: 'Unirme',
  joinAgain: 'Repetir',
  premium: 'Premium',
  buttonLabel: '{{action}}: {{title}}',
  joined: 'Te has unido al reto',
  joinedMessage: 'Las misiones cuentan desde ahora.',
  completed: 'Logrado',
  failed: 'No logrado',
  titles: {
    movement3In2: '3 misiones de movimiento en 2 días',
    movement5In3: '5 misiones de movimiento en 3 días',
    reset4In2: '4 respiros en 2 días',
    any3In1: '3 misiones en 1 día',
    body10In7: '10 misiones de cuerpo en 7 días',
    reset10In5: '10 respiros en 5 días',
    movement12In7: '12 misiones de movimiento en 7 días',
    any30In14: '30 misiones en 14 días',
  },
};
