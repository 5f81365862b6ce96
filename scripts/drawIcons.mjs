// Writes every icon and launch image. Needs ImageMagick.
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {cakePath, CANVAS} from './native/cakeShape.mjs';

const NAVY = '#2B2D42';
const ORANGE = '#FFB048';
// The part of the canvas that a launcher shows.
const VISIBLE = 720;
const DRAWN_PIXELS = 2048;
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/CakeOrderCosting/Images.xcassets';

const drawPng = (file, {pixels, units = VISIBLE, ground = 'none', disc}) => {
  const scale = DRAWN_PIXELS / units;
  const shift = (units - CANVAS) / 2;
  const middle = CANVAS / 2;
  const drawing = [
    `scale ${scale},${scale} translate ${shift},${shift}`,
    disc
      ? `fill '${disc}' circle ${middle},${middle} ${middle},${10 - shift}`
      : '',
    `fill '${NAVY}' path '${cakePath}'`,
  ];
  execFileSync('convert', [
    ...['-size', `${DRAWN_PIXELS}x${DRAWN_PIXELS}`, `xc:${ground}`],
    ...['-draw', drawing.join(' ')],
    ...['-resize', `${pixels}x${pixels}`, '-strip'],
    file,
  ]);
};

writeFileSync(
  `${ANDROID}/drawable/cake.xml`,
  `<!-- Written by scripts/drawIcons.mjs. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="${CANVAS}"
    android:viewportHeight="${CANVAS}">
    <path android:fillColor="${NAVY}" android:pathData="${cakePath}" />
</vector>
`,
);

// For Android 7, which has no adaptive icons.
const densities = {mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192};
for (const [density, pixels] of Object.entries(densities)) {
  drawPng(`PNG32:${ANDROID}/mipmap-${density}/ic_launcher.png`, {
    pixels,
    disc: ORANGE,
  });
}

drawPng('PNG32:assets/play-store-icon.png', {pixels: 512, ground: ORANGE});

// The App Store refuses an icon with an alpha channel.
drawPng(`PNG24:${IOS}/AppIcon.appiconset/icon.png`, {
  pixels: 1024,
  ground: ORANGE,
});

for (const scale of [2, 3]) {
  drawPng(`PNG32:${IOS}/LaunchCake.imageset/cake@${scale}x.png`, {
    pixels: 288 * scale,
    units: CANVAS,
  });
}
