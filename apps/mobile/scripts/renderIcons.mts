// Renders every bitmap icon from apps/shared/assets/icon.svg. Run it after changing that file.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

const APPS_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const WEB_DIRECTORY = path.join(APPS_DIRECTORY, 'web/public');
const IOS_DIRECTORY = path.join(APPS_DIRECTORY, 'mobile/ios/Nightpin/Images.xcassets');

function renderSvg(svg: string, sizePx: number): Sharp {
  return sharp(Buffer.from(svg)).resize(sizePx, sizePx).png({ compressionLevel: 9 });
}

const roundedIcon = await readFile(path.join(APPS_DIRECTORY, 'shared/assets/icon.svg'), 'utf8');
// Launchers apply their own mask.
const squareIcon = roundedIcon.replace(/ rx="\d+"/, '');
const logo = roundedIcon.replace(/<rect[^>]*>/, '');

await writeFile(path.join(WEB_DIRECTORY, 'favicon.svg'), roundedIcon);
await renderSvg(squareIcon, 192).toFile(path.join(WEB_DIRECTORY, 'icon-192.png'));
await renderSvg(squareIcon, 512).toFile(path.join(WEB_DIRECTORY, 'icon-512.png'));
await renderSvg(logo, 576).toFile(path.join(IOS_DIRECTORY, 'LaunchLogo.imageset/LaunchLogo.png'));
// The App Store rejects an icon with an alpha channel.
await renderSvg(squareIcon, 1024)
  .removeAlpha()
  .toFile(path.join(IOS_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'));
