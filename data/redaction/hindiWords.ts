/** Everyday Hindi, in Devanagari and as typed in Latin letters. Names are weighed against it. */

export const HINDI_FUNCTION_WORDS = `aaj aap ab abhi agar apna apne apni aur baad bahut bhi bohot
  chahiye diya gaya gaye gayi hai hain ham hi ho hoga hogi hoon hota hoti hu hua hue hui hum hun
  iska iske isko isliye jab ji jo ka kab kabhi kaha kahan kaise kal kar karna karta karti karu
  karun ke ki kitna kitni kiya ko koi kuch kya kyu kyun lekin liya liye mai main mein mera mere
  meri mujhe na nahi nahin ne nhi par pe pehle phir raha rahe rahi saath sab sahab saheb sakta
  sakte sakti se tak tha thi toh unka unke unki unko uska uske uski usko wala wale wali wo woh ya
  ye yeh मैं मैंने मुझे मुझको मेरा मेरी मेरे हम हमें हमने हमारा हमारी हमारे तुम आपका आपकी आपके
  आपको वो उसका उसकी उसको उसने उन्होंने इन्होंने क्या क्यों कब कैसे कैसा कहाँ कितनी आज कल अब फिर भी
  हूँ हो होगा होगी रही रहे गई गए गयी गये दी दिए ली लिया लिए सकती चाहिए अगर क्योंकि इसलिए जी साहब
  पास बारे बिना वाला वाली सिर्फ़ कभी यहाँ वहाँ keh bol`;

export const HINDI_WORDS = `aankh aaram aata aati aaya aayi accha acha aadha aadhi asar asha aspatal
  badan badh bacha bachcha band bar bata bataya batao bataiye bhook bimari bola bukhar chai chakkar chal
  chini daal dal dahi dam dant dard dawa dawai dekha dena der dhyan dikhaya dikkat dil din do doodh
  dopahar ek gala garam ghar ghee ghutne goli haath hafte halka har hamesha ilaj jaanch jaldi jalan jana
  jata jati jyada kaam kafi kam kamar kami kamzori karan karaya karwaya khali khana khane khansi khatra
  khoon khushi lag laga lagta lena leni leta leti lu mahina mahine man matlab mila mili milna namak
  neend nikla paani pair pani pareshan pas pata peena peshab pet raat roti roz saal saans sahi sal sar
  sara sare sari seene sehat shaam sham shanti sir sirf sona subah sujan tabiyat tarikh teen tez thakan
  theek thik thoda thodi ulti umar umr upar vajan wajah wajan zyada
  अंग अंत अंतर अंदर अंडा अक्सर अगला अचानक अच्छा अधिक अनाज अनुसार अनुभव अनेक अन्य अमर अमीर अलग अवधि असर असली
  अस्पताल आँख आकाश आगे आदत आदमी आधा आधार आनंद आना आम आया आयु आरती आराम आवाज़ आशा आसान इलाज इलाक़ा इस्तेमाल उँगली
  उचित उठना उत्तर उदय उपचार उपयोग उपाय उम्मीद उम्र उमर उल्टी ऊपर औरत औसत कंधा कंपनी कठिन कदम कपड़ा कब्ज़ कम
  कमज़ोर कमर कमरा कमाल कमी करना कराना करवाना क़रीब कला कविता कहना कहानी कान काफ़ी काम कारण कार्य काल काला किताब किरण
  किलो कुल केंद्र केवल कोमल कोशिश क्रम क्रीम क्षेत्र ख़तरा ख़त्म ख़बर ख़राब खाँसी खाना खान ख़ाली ख़ास ख़ुराक ख़ुश ख़ुशी ख़ून खेल
  गंभीर गति गर्दन गर्भ गर्म गला ग़लत गहरा गाँव गाना गाड़ी गीत गुप्त गुर्दा गैस गोली गौरव घंटा घटना घबराहट घर घाव घी घुटना
  चक्कर चलना चाँद चाय चार चावल चाहना चिंता चीज़ चीनी चेहरा चोट चंद छाती छाया छोटा छोड़ना जगह जन जनता जन्म जमा जय
  ज़रूर ज़रूरत जल जलन जल्दी जवाब जाँच जागना जाना जान जानकारी जारी ज़िला जीवन जीत ज़ुकाम जोड़ ज़ोर ज्ञान ज़्यादा ज्योति
  टीका टीम टेस्ट टैबलेट ठंड ठीक डर तकलीफ़ तनाव तबीयत तरफ़ तरीक़ा ताक़त तारा तारीख़ तीन तुरंत तेज़ तेल तैयार त्वचा थकान थोड़ा
  दया दर दर्द दल दवा दवाई दस दस्त दही दाँत दाल दास दिखाना दिन दिमाग़ दिल दिशा दीपक दुनिया दूध दूर दूसरा देखना देना देर देव
  देवी देश दोपहर दौरा दौरान धड़कन धर्म धीरे धूप ध्यान नगर नतीजा नदी नमक नया नई नवीन नस नाक नाम नामक नायक नाश्ता निकलना
  निधि नियम नियमित निर्माण नींद नीचे नीति नुक़सान नॉर्मल पड़ना पढ़ना पता पथरी पद परसों परिवार परेशान पल पसीना पहला पाँच पाठक
  पाना पानी पार्टी पाल पिछला पीठ पीना पुराना पुलिस पूछना पूजा पूरा पूर्व पेट पेशाब पैदा पैर पैसा प्रकार प्रकाश प्रति प्रतिभा प्रतीक
  प्रदेश प्रभाव प्रमुख प्रयोग प्रसाद प्रसिद्ध प्रशांत प्राप्त प्रेम प्रेरणा फल फ़र्क़ फ़ायदा फ़िल्म फेफड़ा फ़ोन बंद बचना बच्चा बजे बड़ा बढ़ना बताना बदन
  बदलना बनना बनाना बस बहादुर बात बार बाल बाहर बाज़ार बीच बीपी बीमा बीमार बुख़ार बुरा बुलाना बेहतर बैठना बोलना ब्लड भाग भारत
  भारतीय भारी भावना भाषा भूख भेजना भोजन मंडल मंदिर मतलब मदद मधु मन महसूस महिला महीना मात्रा मान मानना मामला माया माला मालिक
  मिनट मिलना मीठा मुँह मुख्य मुश्किल मूल मोटा मौत मौसम याद योग योजना रंग रक्त रखना रचना रहना राज राज्य रात राय रास्ता रिपोर्ट रूप
  रेखा रोग रोज़ रोटी लंबा लक्षण लगना लगभग लगातार लड़का लाना लाभ लाल लिखना लेना लैब लोग वक़्त वजह वज़न वर्ष वर्षा वापस विकास
  विचार विजय विद्या विभाग विशाल विशेष विश्व विषय व्यक्ति व्यायाम व्रत शक्ति शब्द शराब शरीर शहर शहीद शांति शादी शाम शामिल शायद शिक्षा
  शुरू श्रद्धा संख्या संगीत संतोष संध्या संबंध सच सपना सप्ताह सफ़ेद सब सब्ज़ी समझना समय समस्या समाज समान सरकार सरकारी सर्दी सलाह सवाल
  सही साँस सागर साधना साफ़ सामने सामान्य साल सिर सीना सीमा सुधार सुनना सुबह सूजन सूरज सूर्य सेना सेवा सेहत सैर सोचना सोना स्तर
  स्थान स्थित स्थिति स्वास्थ्य सत्य हड्डी हफ़्ता हमेशा हर हरा हरी हल्का हवा हाथ हाल हालत हिंदी हिस्सा हृदय होना आज़ाद एकता
  अदालत अधिकारी अभिनेता अभिनेत्री आयोग इंजेक्शन एजेंसी कर्मचारी किसान खिलाड़ी गायक ग्राम ग्रामीण छात्र जज दुकान नर्स पत्रकार
  प्रवक्ता प्रशासन बैंक बोर्ड भर्ती मंत्रालय मशीन मिलीग्राम युवक रोशनी लड़की वकील विशेषज्ञ वैज्ञानिक शिकायत शिक्षक संगठन संस्था
  संस्थान सदस्य समिति सैनिक स्कूल छुट्टी पुष्टि संक्रमण सर्जरी ऑपरेशन परहेज़ खुजली अकड़न बेचैनी कैप्सूल सिरप यूनिट`;
