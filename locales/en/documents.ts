export const documents = {
  kinds: {
    pdf: 'PDF',
    photo: 'Photo',
    record: 'Record',
    typed: 'Typed',
  },
  origins: {
    pdf: {
      title: 'PDF',
      line: 'From your files, scans too',
    },
    camera: {
      title: 'Take a photo',
      line: 'Lay the page flat, in good light',
    },
    library: {
      title: 'Choose photos',
      line: 'One page or several',
    },
    record: {
      title: 'Record file',
      line: 'CSV, FHIR, C-CDA or HL7',
    },
    typed: {
      title: 'Type a value',
      line: 'For a single result',
    },
  },
  readOnPhone: 'Files are read on this phone and never uploaded.',
  page: 'Page {{page}} of {{pageCount}}',
  photographing: {
    title: 'Your pages',
    line: 'Photograph every page, then have them read together.',
    add: 'Add a page',
    remove: 'Remove page {{page}}',
    read_one: 'Read {{count}} page',
    read_other: 'Read {{count}} pages',
  },
  denied: {
    title: 'No photo access',
    line: 'Nadilo isn’t allowed to use your camera or photos. You can import a PDF or a picture from your files instead.',
    chooseFile: 'Import a file',
  },
  password: {
    title: 'This PDF is locked',
    line: 'The message that it came with usually gives the password. Nadilo doesn’t keep it.',
    label: 'Password',
    wrong: 'That password didn’t open it.',
    open: 'Unlock',
  },
  reading: {
    title: 'Reading',
    opening: 'Opening the file',
  },
  refused: {
    title: 'Couldn’t import that',
    chooseAnother: 'Choose another',
    reasons: {
      empty: 'This file is empty, or has no text that could be read.',
      damaged: 'This file is damaged or incomplete. Try downloading it again.',
      unsupported:
        'Nadilo can’t read this kind of file. It reads PDF, photos, CSV, FHIR, C-CDA and HL7. Save a spreadsheet as CSV first.',
      unrelated:
        'No lab results were found in it. For a photo, try again with the whole page flat and in focus.',
      tooLarge: 'This file is larger than {{megabytes}} MB, which is the most that Nadilo reads.',
      tooManyPages: 'This has more than {{pages}} pages. Import it in parts.',
      tooManyResults: 'This file has more than {{results}} results. Import it in parts.',
      notUtf8:
        'This file isn’t saved as UTF-8. Save it again as UTF-8, which a spreadsheet calls “CSV UTF-8”.',
      ambiguousColumns:
        'It isn’t clear which column holds the names and which the values. Give them headings such as Date, Test, Value and Unit.',
    },
  },
  viewer: {
    title: 'Source',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    cut: 'Only the start of this file is shown.',
    failed: 'This document couldn’t be opened. Its values are not affected.',
    pageFailed: 'Page {{page}} couldn’t be shown.',
    notText: 'This file can’t be shown here. Share it to open it in another app.',
  },
};
