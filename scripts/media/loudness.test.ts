import { parseLoudness } from './loudness';

function formatSummary(integrated: string, peak: string) {
  return `[Parsed_ebur128_0 @ 0x55fa41411cc0] Summary:

  Integrated loudness:
    I:         ${integrated} LUFS
    Threshold: -31.9 LUFS

  True peak:
    Peak:       ${peak} dBFS
`;
}

describe('parseLoudness', () => {
  it('reads the integrated loudness and the true peak', () => {
    expect(parseLoudness(formatSummary('-22.0', '-6.2'))).toEqual({
      integratedLufs: -22,
      truePeakDbfs: -6.2,
    });
  });

  it('reads the peak of silence', () => {
    expect(parseLoudness(formatSummary('-70.0', '-inf')).truePeakDbfs).toBe(-Infinity);
  });

  it('rejects a log without a summary', () => {
    expect(() => parseLoudness('ffmpeg version 5.1')).toThrow('no ebur128 summary');
  });
});
