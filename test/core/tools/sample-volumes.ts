import { createTestVolume } from '../../support/buildings';

export const BLOCK = createTestVolume({ id: 'block', size: [10, 10, 9], programType: 'Office' });
export const WALL = createTestVolume({ id: 'wall', kind: 'wall', size: [6, 0.2, 2.8] });
export const DOOR = createTestVolume({
  id: 'door',
  componentType: 'door',
  position: [4, 0, 0],
  size: [0.9, 0.2, 2.1],
  gluedTo: ['wall'],
  glueFace: 'y-',
});
export const SHAFT = createTestVolume({
  id: 'shaft',
  csgOp: 'subtract',
  position: [3, 3, 0],
  size: [4, 4, 9],
  gluedTo: ['block'],
  glueFace: 'z+',
});
export const PENTHOUSE = createTestVolume({
  id: 'penthouse',
  position: [7, 1, 9],
  size: [2, 2, 3],
  gluedTo: ['block'],
  glueFace: 'z+',
});

/** A box with a room carved out of it, open at the top. */
export const CARVED_BOX = [
  createTestVolume({ id: 'shell', size: [6, 4, 3] }),
  createTestVolume({
    id: 'room',
    csgOp: 'subtract',
    position: [0.2, 0.2, 0.2],
    size: [5.6, 3.6, 2.8],
    gluedTo: ['shell'],
    glueFace: 'z+',
  }),
];

export const L_SHAPE = createTestVolume({
  id: 'wing',
  profile: [
    [0, 0],
    [8, 0],
    [8, 3],
    [3, 3],
    [3, 8],
    [0, 8],
  ],
  size: [8, 8, 3],
});
