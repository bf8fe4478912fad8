export interface AboutSection {
  title: string;
  entries: { term?: string; text: string; formula?: string }[];
}

export const ABOUT_SECTIONS: AboutSection[] = [
  {
    title: 'The formulas',
    entries: [
      {
        term: 'Field.',
        text: 'A charge q pushes or pulls with a strength that falls with the square of the distance r: twice as far, a quarter as strong. The fields of all charges add up like arrows.',
        formula: 'E = q / r²',
      },
      {
        term: 'Potential.',
        text: 'Think of a landscape with a hill at each + and a pit at each −. The potentials of all charges add up as plain numbers.',
        formula: 'V = q / r',
      },
      {
        term: 'Motion.',
        text: 'A particle has mass 1 and charge +1 or −1. A positive one accelerates along the field and a negative one against it. Damping is friction that grows with the velocity v.',
        formula: 'a = ±E − damping × v',
      },
    ],
  },
  {
    title: 'Reading the picture',
    entries: [
      {
        term: 'Field lines',
        text: 'run from + to − and show the direction of the force on a positive particle. Stronger charges have more of them. They are not paths: a moving particle drifts off them.',
      },
      {
        term: 'Equipotentials',
        text: 'join points of equal potential, like contours on a map, and cross field lines at right angles. They are red above zero, blue below and grey at zero. The field is strong where they crowd. Those closest to a charge are left out.',
      },
      {
        term: 'The heatmap',
        text: 'shows the strength of the field. Its scale adapts to each layout, so compare colours only within one picture.',
      },
      {
        term: 'Force and energy',
        text: 'follows one particle: F is the electric force and v the velocity. Without damping, kinetic and potential energy trade places and their total stands still. Where the change would be too small to see, the bars count potential energy from the lowest point of the flight.',
      },
    ],
  },
  {
    title: 'Where the model departs from nature',
    entries: [
      {
        text: 'There are no real units: Coulomb’s constant is 1. Each charge is slightly smeared out, so that its field stays finite at its centre.',
      },
      {
        text: 'The screen is a flat slice through space. Lines that would leave the slice are missing, so a charge can collect more lines than its strength suggests, and their spacing is only a rough guide to the field.',
      },
      {
        text: 'A flat ring of point charges does not shield its inside, so Hollow sphere uses long rods seen end on, marked “Cross-section (1/r)”. Strictly that is a tube. Like a sphere it has no field inside, but outside its field falls as 1/r.',
      },
      {
        text: 'Charges stay where you put them. Particles do not feel each other or radiate. One vanishes when it touches a charge, flies far off screen or is 20 seconds old. “Limit acceleration” caps the force, and then energy is not conserved.',
      },
    ],
  },
  {
    title: 'Privacy',
    entries: [
      {
        text: 'Fieldloom collects no data. It has no accounts, uses no network and asks for no permissions. Your scenes stay on this device unless you share them.',
      },
    ],
  },
  {
    title: 'Font licences',
    entries: [
      {
        term: 'Source Sans 3',
        text: '© 2010–2020 Adobe, with Reserved Font Name “Source”. SIL Open Font License 1.1.',
      },
      {
        term: 'Material Design Icons',
        text: 'by Pictogrammers. Apache License 2.0.',
      },
    ],
  },
];
