import type { documents as english } from '../en/documents';
import type { TranslationWithoutSingulars } from '../types';

export const documents: TranslationWithoutSingulars<typeof english> = {
  kinds: {
    pdf: 'PDF',
    photo: '照片',
    record: '记录文件',
    typed: '手动输入',
  },
  origins: {
    pdf: {
      title: 'PDF',
      line: '从文件中选择，扫描件也可以',
    },
    camera: {
      title: '拍照',
      line: '把纸放平，保持光线充足',
    },
    library: {
      title: '选择照片',
      line: '一页或多页',
    },
    record: {
      title: '记录文件',
      line: 'CSV、FHIR、C-CDA 或 HL7',
    },
    typed: {
      title: '手动输入',
      line: '适合单条结果',
    },
  },
  readOnPhone: '文件只在这部手机上读取，不会上传。',
  page: '第 {{page}} 页，共 {{pageCount}} 页',
  photographing: {
    title: '已拍的页面',
    line: '拍下每一页，然后一起读取。',
    add: '再拍一页',
    remove: '移除第 {{page}} 页',
    read_other: '读取 {{count}} 页',
  },
  denied: {
    title: '没有照片权限',
    line: 'Nadilo 无权使用你的相机或照片。你可以改为从文件中导入 PDF 或图片。',
    chooseFile: '导入文件',
  },
  password: {
    title: '这份 PDF 已加密',
    line: '密码通常写在随附的消息里。Nadilo 不会保存密码。',
    label: '密码',
    wrong: '密码不正确。',
    open: '解锁',
  },
  reading: {
    title: '正在读取',
    opening: '正在打开文件',
  },
  refused: {
    title: '无法导入',
    chooseAnother: '重新选择',
    reasons: {
      empty: '这个文件是空的，或者没有可识别的文字。',
      damaged: '这个文件已损坏或不完整。请重新下载后再试。',
      unsupported:
        'Nadilo 无法读取这类文件。支持 PDF、照片、CSV、FHIR、C-CDA 和 HL7。电子表格请先另存为 CSV。',
      unrelated: '其中没有找到化验结果。如果是照片，请把整页放平、对好焦后重拍。',
      tooLarge: '这个文件超过了 Nadilo 可读取的上限 {{megabytes}} MB。',
      tooManyPages: '超过了 {{pages}} 页。请分批导入。',
      tooManyResults: '这个文件的结果超过 {{results}} 条。请分批导入。',
      notUtf8: '这个文件不是 UTF-8 编码。请另存为 UTF-8，在电子表格中选择“CSV UTF-8”。',
      ambiguousColumns:
        '无法判断哪一列是名称、哪一列是数值。请加上“日期”“项目”“结果”“单位”等表头。',
    },
  },
  viewer: {
    title: '原件',
    zoomIn: '放大',
    zoomOut: '缩小',
    cut: '只显示了这个文件的开头部分。',
    failed: '无法打开这份文档。其中的数值不受影响。',
    pageFailed: '无法显示第 {{page}} 页。',
    notText: '这个文件无法在这里显示。可以分享到其他应用打开。',
  },
};
