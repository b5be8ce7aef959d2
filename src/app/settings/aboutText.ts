export interface AboutSection {
  legend: string;
  entries: [title: string, text: string][];
}

export const ABOUT = {
  privacy: {
    legend: 'Our promise',
    entries: [
      [
        'Nothing is collected or sent',
        'Othernoon has no account, no analytics and no use for the network. Your settings, missions and timers are stored on this device.',
      ],
    ],
  },
  method: {
    legend: 'How the times are computed',
    entries: [
      [
        'From each world’s own motion',
        'The orbit gives the direction of the Sun, and the planet’s axis and spin give the place where it stands overhead. Your longitude’s angle from that place is true solar time.',
      ],
      [
        'Mean time',
        'A steady clock runs at the rate of the average day, set so that the Sun is early as much as it is late.',
      ],
      [
        'Mars',
        'Mars follows Mars24, NASA’s reference method, and each lander keeps the clock that its mission used.',
      ],
      [
        'The giants',
        'Jupiter, Saturn, Uranus and Neptune have no ground, so their days follow their magnetic fields (System III).',
      ],
    ],
  },
  accuracy: {
    legend: 'How accurate they are',
    entries: [
      [
        'True solar time',
        'Within half a local second of JPL’s ephemeris from 1800 to 2050, and within four seconds on Mars, where Mars24 sets its own meridian.',
      ],
      ['Signal time', 'Within 0.01 s out to Mars, and 0.16 s beyond.'],
      ['Alignments', 'Within 2.5 minutes of the almanac’s instant, checked from 2020 to 2034.'],
    ],
  },
  sources: {
    legend: 'Sources and licences',
    entries: [
      [
        'Astronomy',
        'Orbits from NASA JPL; rotation and place names from the IAU; Mars24 from NASA GISS, after Allison and McEwen; leap seconds from the IERS; lander clocks from NASA PDS, NAIF and JAXA DARTS.',
      ],
      [
        'Pictures and type',
        'Coastlines from Natural Earth (public domain). City lights from GeoNames (CC BY 4.0). Nunito (SIL Open Font License 1.1). Material Design Icons by Pictogrammers (Apache 2.0).',
      ],
      [
        'Software',
        'React, React Native, Expo, Paper, React Navigation, Reanimated, Gesture Handler, React Native SVG, React Hook Form, date-fns, Zod, Zustand and Nano ID (MIT). D3 (ISC). Notifee (Apache 2.0). SQLite (public domain).',
      ],
    ],
  },
} satisfies Record<string, AboutSection>;
