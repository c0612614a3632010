import type { StorySceneName } from '../../theme/storyPalettes';

/** SVG paths on a canvas of 240 by 160, with the sun at its centre. */
interface StoryScene {
  /** From farthest to nearest. */
  terrain: string[];
  silhouettes: string[];
  lines: string[];
  /** Filled with the colour of the sun. */
  highlights: string[];
}

function drawCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}

function drawStar(x: number, y: number, radius: number): string {
  return `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`;
}

const drawBird = (x: number, y: number): string => `M${x} ${y}q3-3 6 1q3-4 6-1`;
const drawLeaf = (x: number, y: number): string => `M${x} ${y}c-7-5-12 5-5 10q4 3 5 9q1-6 5-9c7-5 2-15-5-10Z`;
const drawKite = (x: number, y: number): string => `M${x} ${y}l3 13l-14 6l-2-15Z`;
const drawHut = (x: number, y: number): string => `M${x} ${y}q8 13 24 21h-6v24h-36v-24h-6q16-8 24-21Z`;
const drawDoor = (x: number, y: number): string => `M${x - 3.5} ${y}v-8q0-3 3.5-5q3.5 2 3.5 5v8Z`;
const drawDome = (x: number, y: number): string =>
  `M${x} ${y}c1 10 20 11 13 26h4v30h-34v-30h4c-7-15 12-16 13-26Z`;
const drawPennant = (x: number, y: number): string => `M${x} ${y}q10 7 26 8q-8 4-17 3q7 5 15 7q-12 3-24 1Z`;
const drawTree = (x: number, y: number): string =>
  `M${x - 2} 142V${y}c-14 5-23-9-14-16c-3-13 8-20 16-19c9-1 19 6 16 19c9 7 0 21-14 16V142Z`;
const drawPalm = (x: number, y: number): string =>
  `M${x} ${y}q-14 3-18 17q-2-17 13-20q-12-4-21 4q7-15 23-8q-3-9-12-11q14-2 16 11q7-13 20-8q-11 2-15 10q16-3 21 12q-10-9-21-7q11 6 9 19q-4-13-12-18Q${x + 10} 110 ${x + 6} 150h-6Q${x + 6} 110 ${x} ${y}Z`;

const HILLS = [
  'M0 108C30 94 55 104 85 111S150 104 180 100S225 108 240 104V160H0Z',
  'M0 124C40 114 70 124 110 127S200 112 240 120V160H0Z',
  'M0 140C50 132 90 134 120 134S200 132 240 141V160H0Z',
];
const SEA = [
  'M0 106H240V160H0Z',
  'M0 126q15-5 30 0t30 0t30 0t30 0t30 0t30 0t30 0t30 0V160H0Z',
  'M0 128C40 126 70 132 90 146S150 150 170 144S220 134 240 136V160H0Z',
];

export const STORY_SCENES: Record<StorySceneName, StoryScene> = {
  // A drawn bow in the forest.
  ramayana: {
    terrain: HILLS,
    silhouettes: [
      'M112 26C107 34 112 41 122 47C137 56 141 68 135 78C141 88 137 100 122 109C112 115 107 122 112 130C112 121 118 118 127 113C144 103 148 89 142 78C148 67 144 53 127 43C118 38 112 35 112 26Z',
      'M174 78l-15-6l3 6l-3 6Z',
      'M111 78l-6-4h-9l4 4l-4 4h9Z',
      drawTree(40, 104),
      drawTree(14, 118),
      drawTree(202, 112),
      drawTree(230, 100),
    ],
    lines: ['M111 33L88 78L111 123M88 78H164', drawBird(48, 38), drawBird(64, 28), drawBird(182, 46)],
    highlights: [],
  },
  // A crow on a branch, above a tortoise.
  panchatantra: {
    terrain: HILLS,
    silhouettes: [
      'M28 140C38 115 38 80 33 36H47C46 56 50 68 60 72C82 78 110 74 142 77V79C110 80 80 86 53 83C50 100 52 122 62 138Z',
      drawCircle(14, 34, 22),
      drawCircle(42, 22, 25),
      drawCircle(72, 20, 18),
      drawCircle(92, 6, 15),
      'M88 72L104 59C108 54 112 52 116 51C117 43 127 41 130 47L140 51L130 53C130 64 123 71 112 70L92 76Z',
      'M134 127C135 104 173 104 175 127l6 1H127Z',
      'M136 123C130 121 131 112 124 112C117 112 117 120 123 121C126 122 127 127 133 128Z',
      'M140 126h8v10h-10ZM161 126h8l2 10h-10Z',
      'M138 78q5-9 15-8q-4 9-15 8ZM134 79q9 0 13 8q-10 1-13-8Z',
    ],
    lines: [
      'M113 69v8M119 68v9',
      'M198 136q0-14-6-22M202 136q0-18 3-28M206 137q2-11 9-16',
      drawBird(176, 40),
    ],
    highlights: [drawCircle(125, 49, 1.1), drawCircle(123, 116, 1)],
  },
  // A chariot wheel between pennants.
  mahabharata: {
    terrain: HILLS,
    silhouettes: [
      drawCircle(120, 96, 41) + drawCircle(120, 96, 34),
      drawCircle(120, 96, 8),
      drawPennant(44, 52),
      drawPennant(184, 64),
    ],
    lines: [
      'M120 60v72M84 96h72M94.5 70.5l51 51M145.5 70.5l-51 51M106 63l28 66M134 63l-28 66M87 82l66 28M153 82l-66 28',
      drawCircle(120, 96, 29),
      'M44 46v92M184 58v78M68 136l-9-28M59 108l-4-2M59 108l2-4M204 138l9-26M213 112l-2-4M213 112l4-2',
    ],
    highlights: [
      drawCircle(120, 96, 2.5),
      drawStar(34, 22, 3),
      drawStar(76, 16, 2),
      drawStar(176, 24, 3),
      drawStar(214, 40, 2),
    ],
  },
  // An elephant under bodhi leaves.
  jataka: {
    terrain: HILLS,
    silhouettes: [
      'M84 136V106C79 86 92 75 110 76C118 76 124 78 130 74C142 66 157 74 157 90C157 102 158 110 163 112C168 113 170 108 168 102L173 100C178 112 171 121 161 119C153 117 150 111 147 104C144 107 141 108 138 109V136H126V117C118 120 106 120 97 117V136Z',
      drawLeaf(30, 30),
      drawLeaf(52, 24),
      drawLeaf(73, 17),
      drawLeaf(188, 20),
      drawLeaf(210, 30),
      'M184 138v-10h3a15 15 0 0 1 12-15v-4h2l1-12l1 12h2v4a15 15 0 0 1 12 15h3v10Z',
    ],
    lines: [
      'M84 94C78 100 77 108 78 117',
      'M0 24Q50 20 92 0M30 20v10M52 15v9M73 8v9M240 26Q200 18 168 0M188 10v10M210 18v12',
    ],
    highlights: [
      drawCircle(147, 86, 1.3),
      'M135 79C119 78 119 100 133 103C122 97 122 82 135 79Z',
      'M148 99q8 5 16 0q-6 9-17 4Z',
    ],
  },
  // A boat between a temple tower and a palm.
  sangam: {
    terrain: SEA,
    silhouettes: [
      'M84 113Q120 123 157 112C151 125 142 129 132 129H107C97 129 89 124 84 113Z',
      'M121 52C139 72 146 92 145 111L121 113Z',
      'M117 66V113L93 110C104 98 112 84 117 66Z',
      'M22 136V110h3V98h3V87h3V77h3V68h2C31 60 36 58 38 58H54C56 58 61 60 56 68h2v9h3v10h3v11h3v12h3v28Z',
      drawPalm(194, 78),
    ],
    lines: ['M119 48v72M40 58v-4M46 58v-5M52 58v-4', drawBird(70, 32), drawBird(160, 36)],
    highlights: [
      drawDoor(46, 128),
      drawCircle(46, 103, 2),
      drawCircle(46, 92, 1.8),
      drawCircle(46, 82, 1.5),
      'M106 135h30v1.2h-30ZM114 140h16v1.2h-16Z',
    ],
  },
  // A whirling dervish between two shrines.
  sufi: {
    terrain: HILLS,
    silhouettes: [
      'M114 49l7-2l6 17l-9 3Z',
      drawCircle(123, 68, 4.8),
      'M116 95L115 82L102 73L95 59l3-1l8 11l12 6h10l14 0l12 6l-1 3l-12-4l-12 3l-3 12Z',
      'M116 93H126C136 104 148 111 162 114C150 128 132 122 120 126C106 131 92 127 80 120C96 115 108 104 116 93Z',
      'M116 124h4v12h-7l3-3ZM124 122h4l3 11l3 3h-7Z',
      drawDome(44, 84),
      drawDome(196, 92),
    ],
    lines: ['M44 86v-7M196 94v-7'],
    highlights: [
      drawDoor(44, 132),
      drawDoor(196, 136),
      drawStar(40, 36, 4),
      drawStar(68, 18, 2.5),
      drawStar(14, 60, 2),
      drawStar(172, 20, 2.5),
      drawStar(196, 54, 4),
      drawStar(224, 28, 2),
    ],
  },
  // Children flying kites in a village.
  folk: {
    terrain: HILLS,
    silhouettes: [
      drawHut(52, 94),
      drawHut(190, 100),
      drawTree(18, 104),
      drawTree(224, 108),
      drawKite(146, 44),
      drawKite(68, 22),
      drawCircle(112, 101, 4.5),
      'M109 106h6l6 20h-5v9h-3v-9h-2v9h-3v-9h-5Z',
      drawCircle(94, 110, 3.8),
      'M90.5 114h7l1 21h-3l-1.5-9l-1.5 9h-3Z',
    ],
    lines: [
      'M114 109l8-7Q133 86 135 63M92 117l-6-6Q62 84 57 41',
      'M135 63q-7 1-7 7t-7 6M57 41q-7 1-7 7t-7 6',
      drawBird(184, 50),
    ],
    highlights: [drawDoor(52, 134), drawDoor(190, 137)],
  },
  // An open book.
  custom: {
    terrain: HILLS,
    silhouettes: [
      'M120 106C106 94 88 94 72 98L60 134H180L168 98C152 94 134 94 120 106Z',
      'M121 96C120 72 134 52 158 42C157 52 153 58 146 62l6 1C149 71 144 75 137 77l5 2C137 85 131 87 125 87Z',
    ],
    lines: [],
    highlights: [
      'M118.5 109C106 99 90 98 75 101L67 127C85 122 103 122 118.5 130Z',
      'M121.5 109C134 99 150 98 165 101L173 127C155 122 137 122 121.5 130Z',
      drawStar(50, 58, 6),
      drawStar(72, 26, 3.5),
      drawStar(28, 28, 2.5),
      drawStar(190, 68, 5),
      drawStar(176, 22, 3),
      drawStar(216, 42, 2.5),
    ],
  },
};
