import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import toUnicode from 'pdfjs-dist/cmaps/Adobe-GB1-UCS2.bcmap';
import gb2312 from 'pdfjs-dist/cmaps/GB-EUC-H.bcmap';
import gbk from 'pdfjs-dist/cmaps/GBK-EUC-H.bcmap';
import gb18030 from 'pdfjs-dist/cmaps/GBK2K-H.bcmap';
import ucs2 from 'pdfjs-dist/cmaps/UniGB-UCS2-H.bcmap';
import utf16 from 'pdfjs-dist/cmaps/UniGB-UTF16-H.bcmap';

/** The encodings in which PDFs write Simplified Chinese across the page. */
const C_MAPS = new Map([
  ['Adobe-GB1-UCS2.bcmap', toUnicode],
  ['GB-EUC-H.bcmap', gb2312],
  ['GBK-EUC-H.bcmap', gbk],
  ['GBK2K-H.bcmap', gb18030],
  ['UniGB-UCS2-H.bcmap', ucs2],
  ['UniGB-UTF16-H.bcmap', utf16],
]);

export async function readBundledCMap(filename: string): Promise<Uint8Array> {
  const bundled = C_MAPS.get(filename);
  if (bundled === undefined) throw new Error(`${filename} is not bundled.`);
  // In a release build this copies the asset out of the app. It makes no request.
  const asset = await Asset.fromModule(bundled).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}
