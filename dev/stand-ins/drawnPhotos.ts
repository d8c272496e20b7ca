function bolt(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse cy="30" rx="46" ry="15" fill="#80868c"/>
    <path d="M-34-2v28l17 10h34l17-10V-2Z" fill="#aab0b6"/>
    <path d="M17 8v28l17-10V-2Z" fill="#7d848b"/>
    <path d="M-34-2-17 8h34L34-2 17-11h-34Z" fill="#dde1e4"/>
    <path d="M0 0v-46" stroke="#8f969d" stroke-width="28"/>
    <path d="M0 0v-46" stroke="#626970" stroke-width="28" stroke-dasharray="2 4"/>
    <path d="M-4 8v38" stroke="#f2c12e" stroke-width="5"/>
  </g>`;
}

const SCENES = [
  {
    width: 300,
    height: 400,
    drawing: `<path d="M0 0h300v400H0Z" fill="#a9c9ea"/><path d="M0 310h300v90H0Z" fill="#7d9a5b"/>
      <path d="M75 0h150l15 350H60Z" fill="#e4e6e6"/><path d="M190 0h35l15 350h-42Z" fill="#c6caca"/>
      <rect x="115" y="170" width="64" height="130" rx="30" fill="#8d959c"/>
      <path d="M105 300h84l22 70H83Z" fill="#5f676e"/>`,
  },
  {
    width: 400,
    height: 300,
    drawing: `<path d="M0 0h400v300H0Z" fill="#cdc9bd"/>
      <path d="M0 170Q170 70 400 60v240H0Z" fill="#8a9097"/><path d="M110 300q110-120 290-150v150Z" fill="#2b3036"/>
      ${bolt(350, 85, 0.55)}${bolt(270, 103, 0.7)}${bolt(175, 138, 0.9)}${bolt(65, 200, 1.15)}`,
  },
  {
    width: 400,
    height: 300,
    drawing: `<path d="M0 0h400v300H0Z" fill="#cdc9bd"/><path d="M0 120 400 90v210H0Z" fill="#8a9097"/>
      <ellipse cx="210" cy="228" rx="128" ry="44" fill="#94562b"/>${bolt(200, 150, 2.4)}`,
  },
  {
    width: 300,
    height: 400,
    drawing: `<path d="M0 0h300v400H0Z" fill="#8db6e2"/><path d="M60 400Q70 160 170 0h50q10 220-5 400Z" fill="#eef0f0"/>
      <path d="M84 250q10-55 34-120" fill="none" stroke="#8b8172" stroke-width="9" stroke-dasharray="14 3 5 4"/>`,
  },
];

/** Draws a tower door, a flange, a bolt or a blade as SVG, to stand in for a photo. */
export function drawnPhoto(index: number, longEdgePx: number): string {
  const scene = SCENES[index % SCENES.length];
  if (!scene) throw new Error('The index must be a whole number from 0.');

  const { width, height, drawing } = scene;
  const scale = longEdgePx / Math.max(width, height);

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}"
    viewBox="0 0 ${width} ${height}">${drawing}</svg>`;
}
