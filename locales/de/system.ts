import type { system as english } from '../en/system';
import type { Translation } from '../types';
import { common } from './common';

export const system: Translation<typeof english> = {
  permissions: {
    NSHealthShareUsageDescription:
      'Nadilo liest Schritte, Schlaf, Ruhepuls, HRV, Glukose und Zyklus, um Ihre täglichen Überblicke auf diesem Telefon zu berechnen.',
    NSHealthUpdateUsageDescription:
      'Nadilo liest Ihre Gesundheitsdaten nur und schreibt nie in Health.',
    NSCameraUsageDescription:
      'Nadilo nutzt die Kamera, um einen Laborbefund oder ein Dokument zu fotografieren. Das Foto wird auf diesem Telefon gelesen.',
    NSPhotoLibraryUsageDescription:
      'Nadilo öffnet das von Ihnen gewählte Foto eines Laborbefunds oder Dokuments. Es wird auf diesem Telefon gelesen.',
    NSFaceIDUsageDescription:
      'Nadilo nutzt Face ID zum Entsperren, wenn Sie die App-Sperre einschalten.',
  },
  labels: {
    getBrief: 'Mein Überblick',
    startVisitPrep: 'Termin vorbereiten',
    widgetName: 'Tagesüberblick',
    widgetDescription: 'Ihr neuester Überblick und Ihre Vitalität.',
    widgetEmpty: 'Öffnen Sie Nadilo für Ihren Überblick',
    watchEmpty: 'Öffnen Sie Nadilo auf Ihrem iPhone',
    notAdvice: common.notAdvice,
    jobChannel: 'KI-Fortschritt',
  },
  siri: {
    getBrief: 'Zeige meinen Überblick in Nadilo',
    getBriefVariant: 'Mein Überblick von Nadilo',
    startVisitPrep: 'Termin vorbereiten mit Nadilo',
    startVisitPrepVariant: 'Bereite meinen Termin mit Nadilo vor',
  },
};
