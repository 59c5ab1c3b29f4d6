/** The traditional Chinese characters that lab reports use, each followed by its simplified form. */
export const TRADITIONAL_PAIRS = [
  '檢检 驗验 項项 結结 單单 參参 範范 圍围 區区 間间 稱称 標标 記记 誌志 狀状 態态 異异 歷历 註注 備备',
  '報报 採采 樣样 時时 審审 簽签 別别 齡龄 號号 碼码 編编 電电 話话 門门 診诊 條条 儀仪 縮缩 寫写 測测',
  '紅红 細细 計计 數数 積积 體体 壓压 濃浓 寬宽 佈布 變变 絕绝 對对 鹼碱 網网 織织 總总 膽胆 鐵铁 飽饱',
  '鈉钠 鉀钾 鈣钙 鎂镁 鋅锌 銅铜 氫氢 轉转 脫脱 醯酰 澱淀 腎肾 過过 濾滤 離离 飯饭 島岛 維维 葉叶 羥羟',
  '兒儿 類类 風风 濕湿 應应 補补 載载 纖纤 際际 準准 國国 質质 黃黄 絨绒 陰阴 陽阳 潛潜 隱隐 糞粪 漿浆',
  '靜静 脈脉 鏡镜 鹽盐 個个 萬万 於于 視视 張张 溫温 穀谷 澤泽 濁浊 見见 腦脑 臟脏 軸轴 頻频 斷断 醣糖',
].flatMap((line) => line.split(' '));
