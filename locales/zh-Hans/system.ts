import type { system as english } from '../en/system';
import type { Translation } from '../types';
import { common } from './common';

export const system: Translation<typeof english> = {
  permissions: {
    NSHealthShareUsageDescription:
      'Nadilo 会读取你的步数、睡眠、静息心率、心率变异性、血糖和经期数据，在这部手机上生成每日简报。',
    NSHealthUpdateUsageDescription: 'Nadilo 只读取你的健康数据，绝不会写入“健康”。',
    NSCameraUsageDescription: 'Nadilo 使用相机拍摄化验单或文件。照片只在这部手机上识别。',
    NSPhotoLibraryUsageDescription:
      'Nadilo 会打开你选择的化验单或文件照片。照片只在这部手机上识别。',
    NSFaceIDUsageDescription: '开启应用锁后，Nadilo 会使用面容 ID 解锁。',
  },
  labels: {
    getBrief: '查看我的简报',
    startVisitPrep: '开始就诊准备',
    widgetName: '每日简报',
    widgetDescription: '你的最新简报和活力。',
    widgetEmpty: '打开 Nadilo 查看简报',
    watchEmpty: '请在 iPhone 上打开 Nadilo',
    notAdvice: common.notAdvice,
    jobChannel: 'AI 进度',
  },
  siri: {
    getBrief: '用Nadilo查看我的简报',
    getBriefVariant: '查看我的Nadilo简报',
    startVisitPrep: '用Nadilo开始就诊准备',
    startVisitPrepVariant: '用Nadilo准备就诊',
  },
};
