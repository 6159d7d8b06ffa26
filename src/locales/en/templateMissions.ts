export const templateMissions = {
  boxBreathing: {
    name: 'Box breathing',
    instructions: 'In for four, hold for four, out for four, hold for four.',
  },
  lookFarAway: {
    name: 'Look far away',
    instructions: 'Rest your eyes on the farthest point you can see.',
  },
  neckRolls: {
    name: 'Neck rolls',
    instructions: 'Roll slowly from one shoulder to the other, chin low.',
  },
  tidyTheDesk: {
    name: 'Tidy the desk',
    instructions: 'Put away everything that you don’t need next.',
  },
  squats: { name: 'Squats', instructions: 'Feet apart, sit back, then stand tall.' },
  briskWalk: {
    name: 'Brisk walk',
    instructions: 'Walk at a lively pace, with your eyes on the way ahead.',
  },
  jumpingJacks: {
    name: 'Jumping jacks',
    instructions: 'Jump wide with your arms up, and land softly.',
  },
  pushUps: { name: 'Push-ups', instructions: 'Keep a straight line. Knees down is fine.' },
  plank: { name: 'Plank', instructions: 'Elbows under your shoulders, and keep breathing.' },
  wallSit: { name: 'Wall sit', instructions: 'Back flat on the wall, knees above your ankles.' },
  calfRaises: { name: 'Calf raises', instructions: 'Rise onto your toes, then lower slowly.' },
  slowBreaths: {
    name: 'Slow breathing',
    instructions: 'Breathe through your nose, a little slower each time.',
  },
  fiveSenses: {
    name: 'Five senses',
    instructions: 'Notice what you see, hear, feel, smell and taste.',
  },
  ankleCircles: {
    name: 'Ankle circles',
    instructions: 'Lift one foot and draw circles. Switch halfway.',
  },
  handStretch: {
    name: 'Hand stretch',
    instructions: 'Spread your fingers wide, then make a soft fist.',
  },
  hollowHold: {
    name: 'Hollow hold',
    instructions: 'Lie back and lift your shoulders and legs a little.',
  },
  deadBugs: {
    name: 'Dead bugs',
    instructions: 'On your back, extend one arm and the opposite leg.',
  },
  gluteBridges: {
    name: 'Glute bridges',
    instructions: 'On your back with knees bent, lift your hips.',
  },
  sidePlank: {
    name: 'Side plank',
    instructions: 'Rest on one elbow with your hips high. Switch halfway.',
  },
  highKnees: { name: 'High knees', instructions: 'Jog on the spot and lift your knees high.' },
  lunges: { name: 'Lunges', instructions: 'Step forward, lower, and push back. Alternate legs.' },
  shadowBoxing: {
    name: 'Shadow boxing',
    instructions: 'Stay light on your feet and throw easy punches.',
  },
  stairClimb: {
    name: 'Stair climb',
    instructions: 'Go up and down at a steady pace, near the rail.',
  },
  longExhales: { name: 'Long exhales', instructions: 'Breathe in for four, and out for eight.' },
  threeGoodMoments: {
    name: 'Three good moments',
    instructions: 'Recall three moments that you enjoyed today.',
  },
  planTomorrow: { name: 'Plan tomorrow', instructions: 'Write tomorrow’s first task on paper.' },
  forwardFold: { name: 'Forward fold', instructions: 'Soften your knees and let your arms hang.' },
  catCow: { name: 'Back arches', instructions: 'On all fours, round your back, then arch it.' },
  hipOpeners: { name: 'Hip opener', instructions: 'Hold a low lunge. Switch sides halfway.' },
  armCircles: { name: 'Arm circles', instructions: 'Draw big, slow circles. Reverse halfway.' },
  oneLegBalance: {
    name: 'One-leg balance',
    instructions: 'Stand on one leg beside a wall. Switch halfway.',
  },
};
