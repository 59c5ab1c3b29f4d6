/** In Devanagari, and in Latin letters as people type it. */
export const hi = {
  tags: {
    feelingWell: 'अच्छा महसूस, अच्छा लग रहा, तरोताज़ा, ताज़गी, ख़ुश, सुकून, accha lag raha, khush',
    tired:
      'थकान, थकावट, थका, थकी, थके, थक, सुस्ती, कमज़ोरी, thakan, thakaan, thakawat, thaka, thaki, kamzori',
    poorSleep:
      'अनिद्रा, नींद ~ नहीं, नींद कम, कम नींद, नींद ख़राब, नींद ~ टूट*, सो नहीं, नहीं सो*, neend ~ nahi*, so nahi*',
    stress: 'तनाव, टेंशन, स्ट्रेस, tanav',
    anxiety: 'चिंता, घबराहट, बेचैन*, ghabrahat, chinta, bechaini',
    lowMood: 'उदास*, दुखी, मूड ख़राब, मन ख़राब, मन नहीं लग*, चिड़चिड़*, udaas, udas',
    headache:
      'सिरदर्द, सरदर्द, सिर ~ दर्द, सर ~ दर्द, सिर भारी, माइग्रेन, sir ~ dard, sar ~ dard, sirdard, sardard',
    pain: 'दर्द, ऐंठन, dard',
    nausea: 'मतली, उल्टी, उल्टियाँ, जी मिचला*, ulti',
    digestion: 'पेट ~ दर्द, पेट ख़राब, दस्त, कब्ज़, गैस, एसिडिटी, अपच, pet ~ dard, pet kharab, kabz',
    dizziness: 'चक्कर, chakkar',
    cold: 'ज़ुकाम, खाँसी, गले में ख़राश, गला ख़राब, फ़्लू, zukam, jukam, khansi',
    fever: 'बुख़ार, bukhar, bukhaar',
    allergy: 'एलर्जी',
    palpitations: 'धड़कन ~ तेज़, तेज़ धड़कन, dhadkan ~ tez',
    breathless: 'साँस फूल*, साँस लेने में, saans phool*',
    exercise: 'व्यायाम, कसरत, जिम, योग, योगा, दौड़*, सैर, तैराकी, kasrat',
    alcohol: 'शराब, बीयर, वाइन, दारू, sharab, daru',
    caffeine: 'कॉफ़ी, चाय, chai',
    lateMeal: 'देर से खाना, देर रात खाना, खाना देर से, der se khana',
    travel: 'यात्रा, सफ़र, फ़्लाइट, safar',
  },
  denyNext: 'बिना, न, ना, bina',
  denyPrevious: 'नहीं, नही, ठीक हो, उतर गया, चला गया, के बिना, nahi, nahin, nhi',
  or: 'या, ya',
  breaks: 'लेकिन, पर, मगर, और, क्योंकि, बस, इसलिए, वजह से, के कारण, से, lekin, magar, aur',
  ignore: 'ठीक नहीं, कम नहीं, नहीं जा रहा, नहीं उतर*, theek nahi*, kam nahi*',
};
