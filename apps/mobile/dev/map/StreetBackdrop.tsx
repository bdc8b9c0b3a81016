const PALETTES = {
  light: {
    land: '#EFEEE8',
    street: '#FFFFFF',
    avenue: '#FDE7B0',
    park: '#CFE8C8',
    water: '#B9DAF7',
  },
  dark: {
    land: '#20242B',
    street: '#323742',
    avenue: '#4B4F5C',
    park: '#1E3527',
    water: '#122B44',
  },
};

/** The distance that the drawing extends from its center, which is more than a drag can reach. */
const EXTENT = 2000;

/** An invented street grid. It shows no real geography. */
export function StreetBackdrop({ colorScheme }: { colorScheme: 'light' | 'dark' }) {
  const { land, street, avenue, park, water } = PALETTES[colorScheme];
  return (
    <svg aria-hidden className="map-backdrop">
      <g transform="translate(200 300) rotate(24)">
        <rect x={-EXTENT} y={-EXTENT} width={2 * EXTENT} height={2 * EXTENT} fill={land} />
        <path d={buildGridPath(56, 40)} stroke={street} strokeWidth={3.5} />
        <path d={buildGridPath(168, 160)} stroke={street} strokeWidth={8} />
        <rect x={61} y={-155} width={102} height={110} rx={8} fill={park} />
        <rect x={-163} y={125} width={102} height={72} rx={8} fill={park} />
        <rect x={-219} y={-235} width={46} height={70} rx={8} fill={park} />
        <rect x={61} y={445} width={102} height={70} rx={8} fill={park} />
        <path d="M-2000 -1500L2000 1600" stroke={avenue} strokeWidth={11} />
        <path
          d={`M330 ${-EXTENT}V-100C330 80 240 160 270 340S330 560 330 700V${EXTENT}H560V${-EXTENT}Z`}
          fill={water}
        />
      </g>
    </svg>
  );
}

function buildGridPath(blockWidth: number, blockHeight: number): string {
  const columns = listOffsets(blockWidth).map(x => `M${x} ${-EXTENT}V${EXTENT}`);
  const rows = listOffsets(blockHeight).map(y => `M${-EXTENT} ${y}H${EXTENT}`);
  return [...columns, ...rows].join('');
}

function listOffsets(step: number): number[] {
  const countPerSide = Math.floor(EXTENT / step);
  return Array.from({ length: 2 * countPerSide + 1 }, (_, index) => (index - countPerSide) * step);
}
