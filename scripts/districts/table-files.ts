export const TABLE_DIRECTORY = 'assets/districts';
export const ZIP_TABLE_FILE_NAME = 'zips.txt';

export function getStreetShardFileName(shardIndex: number): string {
  return `streets-${shardIndex}.txt`;
}
