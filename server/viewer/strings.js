export const STRINGS = {
  en: {
    tag: 'en',
    name: 'English',
    language: 'Language',
    handout: 'Patient handout',
    download: 'Download',
    print: 'Print',
    retry: 'Try again',
    privacy: 'Decrypted in your browser. This link is temporary, so download a copy to keep it.',
    messages: {
      opening: { title: 'Opening the handout…', line: 'It is decrypted here, in your browser.' },
      notAvailable: {
        title: 'This handout is not available',
        line: 'The link has expired or was revoked. Ask the person who shared it for a new one.',
      },
      damaged: {
        title: 'This link is damaged',
        line: 'Part of it is missing or was changed. Scan the QR code again, or copy the whole link.',
      },
      unreachable: {
        title: 'The handout could not be loaded',
        line: 'Check your connection, then try again.',
      },
      insecure: {
        title: 'This page needs a secure connection',
        line: 'Open the link with https:// at its start.',
      },
      notDrawn: {
        title: 'The handout can’t be shown here',
        line: 'You can still download it as a PDF.',
      },
    },
  },
  fr: {
    tag: 'fr',
    name: 'Français',
    language: 'Langue',
    handout: 'Fiche patient',
    download: 'Télécharger',
    print: 'Imprimer',
    retry: 'Réessayer',
    privacy:
      'Déchiffrée dans votre navigateur. Ce lien est temporaire : téléchargez la fiche pour la conserver.',
    messages: {
      opening: {
        title: 'Ouverture de la fiche…',
        line: 'Elle est déchiffrée ici, dans votre navigateur.',
      },
      notAvailable: {
        title: 'Cette fiche n’est pas disponible',
        line: 'Le lien a expiré ou a été révoqué. Demandez-en un nouveau à la personne qui l’a partagé.',
      },
      damaged: {
        title: 'Ce lien est endommagé',
        line: 'Il est incomplet ou a été modifié. Scannez à nouveau le code QR ou copiez le lien en entier.',
      },
      unreachable: {
        title: 'La fiche n’a pas pu être chargée',
        line: 'Vérifiez votre connexion, puis réessayez.',
      },
      insecure: {
        title: 'Cette page exige une connexion sécurisée',
        line: 'Ouvrez le lien en le faisant commencer par https://.',
      },
      notDrawn: {
        title: 'La fiche ne peut pas s’afficher ici',
        line: 'Vous pouvez tout de même la télécharger en PDF.',
      },
    },
  },
  de: {
    tag: 'de',
    name: 'Deutsch',
    language: 'Sprache',
    handout: 'Infoblatt',
    download: 'Herunterladen',
    print: 'Drucken',
    retry: 'Erneut versuchen',
    privacy:
      'In Ihrem Browser entschlüsselt. Der Link ist befristet: Laden Sie das Infoblatt herunter, um es zu behalten.',
    messages: {
      opening: {
        title: 'Infoblatt wird geöffnet …',
        line: 'Es wird hier in Ihrem Browser entschlüsselt.',
      },
      notAvailable: {
        title: 'Dieses Infoblatt ist nicht verfügbar',
        line: 'Der Link ist abgelaufen oder wurde widerrufen. Bitten Sie die Person, die ihn geteilt hat, um einen neuen.',
      },
      damaged: {
        title: 'Dieser Link ist beschädigt',
        line: 'Ein Teil fehlt oder wurde verändert. Scannen Sie den QR-Code erneut oder kopieren Sie den ganzen Link.',
      },
      unreachable: {
        title: 'Das Infoblatt konnte nicht geladen werden',
        line: 'Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
      },
      insecure: {
        title: 'Diese Seite braucht eine sichere Verbindung',
        line: 'Öffnen Sie den Link mit https:// am Anfang.',
      },
      notDrawn: {
        title: 'Das Infoblatt lässt sich hier nicht anzeigen',
        line: 'Sie können es trotzdem als PDF herunterladen.',
      },
    },
  },
  hi: {
    tag: 'hi',
    name: 'हिन्दी',
    language: 'भाषा',
    handout: 'मरीज़ का हैंडआउट',
    download: 'डाउनलोड करें',
    print: 'प्रिंट करें',
    retry: 'फिर कोशिश करें',
    privacy: 'आपके ब्राउज़र में डिक्रिप्ट किया गया। यह लिंक अस्थायी है, इसलिए रखने के लिए कॉपी डाउनलोड कर लें।',
    messages: {
      opening: { title: 'हैंडआउट खुल रहा है…', line: 'यह यहीं, आपके ब्राउज़र में डिक्रिप्ट होता है।' },
      notAvailable: {
        title: 'यह हैंडआउट उपलब्ध नहीं है',
        line: 'लिंक की अवधि खत्म हो गई है या उसे निरस्त कर दिया गया है। भेजने वाले से नया लिंक माँगें।',
      },
      damaged: {
        title: 'यह लिंक खराब है',
        line: 'इसका कुछ हिस्सा छूट गया है या बदल गया है। QR कोड दोबारा स्कैन करें या पूरा लिंक कॉपी करें।',
      },
      unreachable: { title: 'हैंडआउट लोड नहीं हो सका', line: 'अपना कनेक्शन जाँचें और फिर कोशिश करें।' },
      insecure: { title: 'इस पेज को सुरक्षित कनेक्शन चाहिए', line: 'लिंक की शुरुआत में https:// लगाकर खोलें।' },
      notDrawn: {
        title: 'हैंडआउट यहाँ नहीं दिखाया जा सकता',
        line: 'आप इसे PDF के रूप में डाउनलोड कर सकते हैं।',
      },
    },
  },
  zh: {
    tag: 'zh-Hans',
    name: '简体中文',
    language: '语言',
    handout: '就诊单页',
    download: '下载',
    print: '打印',
    retry: '重试',
    privacy: '已在你的浏览器中解密。此链接是临时的，如需保留请下载副本。',
    messages: {
      opening: { title: '正在打开就诊单页…', line: '解密只在你的浏览器中进行。' },
      notAvailable: {
        title: '此就诊单页不可用',
        line: '链接已过期或已被撤销。请向分享者索取新链接。',
      },
      damaged: {
        title: '此链接已损坏',
        line: '链接不完整或被改动过。请重新扫描二维码，或复制完整链接。',
      },
      unreachable: { title: '无法加载就诊单页', line: '请检查网络连接后重试。' },
      insecure: { title: '此页面需要安全连接', line: '请使用以 https:// 开头的链接打开。' },
      notDrawn: { title: '无法在此显示就诊单页', line: '你仍可以下载 PDF。' },
    },
  },
  es: {
    tag: 'es',
    name: 'Español',
    language: 'Idioma',
    handout: 'Ficha del paciente',
    download: 'Descargar',
    print: 'Imprimir',
    retry: 'Reintentar',
    privacy:
      'Descifrada en tu navegador. Este enlace es temporal: descarga la ficha para conservarla.',
    messages: {
      opening: { title: 'Abriendo la ficha…', line: 'Se descifra aquí, en tu navegador.' },
      notAvailable: {
        title: 'Esta ficha no está disponible',
        line: 'El enlace ha caducado o se ha revocado. Pide uno nuevo a quien lo compartió.',
      },
      damaged: {
        title: 'Este enlace está dañado',
        line: 'Le falta una parte o se ha modificado. Vuelve a escanear el código QR o copia el enlace entero.',
      },
      unreachable: {
        title: 'No se ha podido cargar la ficha',
        line: 'Comprueba tu conexión y vuelve a intentarlo.',
      },
      insecure: {
        title: 'Esta página necesita una conexión segura',
        line: 'Abre el enlace con https:// al principio.',
      },
      notDrawn: {
        title: 'La ficha no se puede mostrar aquí',
        line: 'Aun así puedes descargarla en PDF.',
      },
    },
  },
};
