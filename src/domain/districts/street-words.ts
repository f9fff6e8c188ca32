// Each table maps a spelling to its abbreviation in the street tables.

export const DIRECTIONS = {
  EAST: 'E',
  NORTH: 'N',
  NORTHEAST: 'NE',
  NORTHWEST: 'NW',
  SOUTH: 'S',
  SOUTHEAST: 'SE',
  SOUTHWEST: 'SW',
  WEST: 'W',
};

export const STREET_TYPES = {
  ALLEY: 'ALY',
  AV: 'AVE',
  AVENUE: 'AVE',
  BOULEVARD: 'BLVD',
  CIRCLE: 'CIR',
  COURT: 'CT',
  COVE: 'CV',
  DRIVE: 'DR',
  EXPRESSWAY: 'EXPY',
  EXTENSION: 'EXT',
  FREEWAY: 'FWY',
  LANE: 'LN',
  LP: 'LOOP',
  PARKWAY: 'PKWY',
  PLACE: 'PL',
  PLAZA: 'PLZ',
  ROAD: 'RD',
  SQUARE: 'SQ',
  STR: 'ST',
  STREET: 'ST',
  TERRACE: 'TER',
  TRAIL: 'TRL',
  TURNPIKE: 'TPKE',
  WY: 'WAY',
};

export const OTHER_WORDS = {
  BEND: 'BND',
  CENTER: 'CTR',
  CREEK: 'CRK',
  CROSSING: 'XING',
  FORT: 'FT',
  HEIGHTS: 'HTS',
  HIGHWAY: 'HWY',
  INTERSTATE: 'I',
  MOUNT: 'MT',
  POINT: 'PT',
  RIDGE: 'RDG',
  ROUTE: 'RTE',
  SAINT: 'ST',
  TRACE: 'TRCE',
};

/** The words of each phrase are already abbreviated. */
export const PHRASES: Record<string, string> = {
  'CO RD': 'CR',
  'COUNTY RD': 'CR',
  'FARM TO MARKET': 'FM',
  'PRIVATE RD': 'PR',
  'STATE RD': 'SR',
  'STATE RTE': 'SR',
  'UNITED STATES': 'US',
};
