import {DOORS, ROOMS} from '../building.js';
import {createCanvas} from '../canvas.js';
import {drawTable, formatFeet} from '../notation.js';

const HARDWARE = {
  ALUMINUM: ['TEMPERED GLASS', 'CLOSER, PANIC BAR, THRESHOLD'],
  STEEL: ['PAINT', 'CLOSER, LOCKSET, WEATHERSTRIP'],
  WOOD: ['CLEAR MAPLE', 'LEVER LATCH, WALL STOP, SOUND SEAL'],
};

export function drawSchedules(sheet) {
  const paper = createCanvas(sheet);
  drawTable(paper, 110, 140, {
    title: 'DOOR SCHEDULE',
    columns: {
      MARK: 100,
      ROOM: 220,
      WIDTH: 110,
      HEIGHT: 110,
      MATERIAL: 170,
      FINISH: 200,
      HARDWARE: 380,
    },
    rows: DOORS.map(({mark, width, material}) => [
      mark,
      ROOMS.find(room => mark.startsWith(room.number)).name,
      formatFeet(width),
      formatFeet(7),
      material,
      ...HARDWARE[material],
    ]),
  });
  drawTable(paper, 110, 700, {
    title: 'ROOM FINISH SCHEDULE',
    columns: {
      NUMBER: 100,
      ROOM: 220,
      AREA: 110,
      HEIGHT: 110,
      FLOOR: 170,
      BASE: 200,
      WALLS: 380,
    },
    rows: ROOMS.map(({number, name, width, depth, floorFinish}) => [
      number,
      name,
      `${width * depth} SF`,
      formatFeet(9),
      floorFinish,
      floorFinish === 'SHEET VINYL' ? '6" INTEGRAL COVE' : '4" RUBBER',
      floorFinish === 'TILE' ? 'TILE TO 48", PAINT ABOVE' : 'PAINT, EGGSHELL',
    ]),
  });
}
