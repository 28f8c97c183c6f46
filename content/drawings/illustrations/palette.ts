/** Colours that the illustrations use in addition to those of the signs. */
export const PALETTE = {
  graphite: '#313131',
  uniform: '#2A4178',
  uniformShade: '#182646',
  vest: '#D3E82B',
  reflector: '#E9ECEF',
  steel: '#9AA3AD',
  skin: '#F0BE98',
  skinShade: '#D99F78',
  road: '#CDD1D6',
  sidewalk: '#F1F2F3',
  permitted: '#067A34',
} as const;
