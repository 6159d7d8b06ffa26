import type { templateMissions as english } from '../en/templateMissions';

export const templateMissions: typeof english = {
  boxBreathing: {
    name: 'Respiración cuadrada',
    instructions: 'Inhala en cuatro, retén cuatro, exhala en cuatro, retén cuatro.',
  },
  lookFarAway: {
    name: 'Mira a lo lejos',
    instructions: 'Posa la vista en el punto más lejano que veas.',
  },
  neckRolls: {
    name: 'Giros de cuello',
    instructions: 'Gira despacio de un hombro al otro, con la barbilla baja.',
  },
  tidyTheDesk: {
    name: 'Ordena la mesa',
    instructions: 'Guarda todo lo que no vayas a usar ahora.',
  },
  squats: { name: 'Sentadillas', instructions: 'Pies separados, baja la cadera y vuelve a subir.' },
  briskWalk: {
    name: 'Paseo rápido',
    instructions: 'Camina a buen ritmo, con la vista en el camino.',
  },
  jumpingJacks: {
    name: 'Saltos de tijera',
    instructions: 'Abre las piernas, sube los brazos y cae con suavidad.',
  },
  pushUps: {
    name: 'Flexiones',
    instructions: 'Mantén el cuerpo recto. Puedes apoyar las rodillas.',
  },
  plank: { name: 'Plancha', instructions: 'Codos bajo los hombros, sin dejar de respirar.' },
  wallSit: {
    name: 'Silla en la pared',
    instructions: 'Espalda contra la pared, rodillas sobre los tobillos.',
  },
  calfRaises: { name: 'Elevaciones de talón', instructions: 'Sube de puntillas y baja despacio.' },
  slowBreaths: {
    name: 'Respiración lenta',
    instructions: 'Respira por la nariz, cada vez un poco más despacio.',
  },
  fiveSenses: {
    name: 'Cinco sentidos',
    instructions: 'Fíjate en lo que ves, oyes, tocas, hueles y saboreas.',
  },
  ankleCircles: {
    name: 'Círculos de tobillo',
    instructions: 'Levanta un pie y dibuja círculos. Cambia a la mitad.',
  },
  handStretch: {
    name: 'Estira las manos',
    instructions: 'Abre bien los dedos y luego cierra el puño con suavidad.',
  },
  hollowHold: {
    name: 'Postura hueca',
    instructions: 'Boca arriba, eleva un poco los hombros y las piernas.',
  },
  deadBugs: {
    name: 'Extensiones cruzadas',
    instructions: 'Boca arriba, extiende un brazo y la pierna contraria.',
  },
  gluteBridges: {
    name: 'Puentes de glúteo',
    instructions: 'Boca arriba y con las rodillas dobladas, sube la cadera.',
  },
  sidePlank: {
    name: 'Plancha lateral',
    instructions: 'Apóyate en un codo con la cadera alta. Cambia a la mitad.',
  },
  highKnees: {
    name: 'Rodillas arriba',
    instructions: 'Trota en el sitio subiendo bien las rodillas.',
  },
  lunges: { name: 'Zancadas', instructions: 'Da un paso, baja y vuelve. Alterna las piernas.' },
  shadowBoxing: {
    name: 'Boxeo de sombra',
    instructions: 'Muévete con ligereza y lanza golpes suaves.',
  },
  stairClimb: {
    name: 'Sube escaleras',
    instructions: 'Sube y baja a ritmo constante, junto al pasamanos.',
  },
  longExhales: { name: 'Exhalación larga', instructions: 'Inhala en cuatro y exhala en ocho.' },
  threeGoodMoments: {
    name: 'Tres buenos momentos',
    instructions: 'Recuerda tres momentos de hoy que hayas disfrutado.',
  },
  planTomorrow: {
    name: 'Planea mañana',
    instructions: 'Apunta en papel tu primera tarea de mañana.',
  },
  forwardFold: {
    name: 'Flexión al frente',
    instructions: 'Dobla un poco las rodillas y deja caer los brazos.',
  },
  catCow: {
    name: 'Arqueos de espalda',
    instructions: 'En cuatro apoyos, redondea la espalda y luego arquéala.',
  },
  hipOpeners: {
    name: 'Apertura de cadera',
    instructions: 'Mantén una zancada baja. Cambia de lado a la mitad.',
  },
  armCircles: {
    name: 'Círculos de brazos',
    instructions: 'Dibuja círculos amplios y lentos. Invierte a la mitad.',
  },
  oneLegBalance: {
    name: 'Equilibrio en un pie',
    instructions: 'Sostente en un pie junto a una pared. Cambia a la mitad.',
  },
};
