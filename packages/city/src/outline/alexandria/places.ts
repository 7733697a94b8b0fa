import { placeTable } from '../tables';

const towns = `
الإسكندرية | Alexandria | 31.1990,29.9080 | اسكندرية; Alex; Eskendereya
برج العرب الجديدة | New Borg El Arab | 30.8650,29.5800
برج العرب | Borg El Arab | 30.9150,29.5400
كفر الدوار | Kafr El Dawwar | 31.1350,30.1280
أبو قير | Abu Qir | 31.3130,30.0620
`;

const districts = `
المنتزه | Montaza | 31.2680,30.0150
الرمل | El Raml | 31.2300,29.9720
سيدي جابر | Sidi Gaber | 31.2195,29.9420
سموحة | Smouha | 31.2120,29.9460
باب شرقي | Bab Sharqi | 31.2020,29.9200 | باب شرق
محرم بك | Moharam Bek | 31.1890,29.9130 | محرم بيه; Moharram Bey
العطارين | El Attarin | 31.1950,29.8990
المنشية | El Mansheya | 31.1980,29.8930
الجمرك | El Gomrok | 31.2020,29.8830
اللبان | El Labban | 31.1900,29.8900
كرموز | Karmouz | 31.1810,29.9000
مينا البصل | Mina El Basal | 31.1780,29.8830
الدخيلة | El Dekheila | 31.1250,29.8170
العجمي | Agami | 31.1050,29.7700
العامرية | El Amreya | 31.0150,29.8050
سيدي بشر | Sidi Bishr | 31.2560,29.9920
`;

const neighbourhoods = `
بحري | Bahary | 31.2055,29.8820
الأنفوشي | Anfoushi | 31.2070,29.8790
رأس التين | Ras El Tin | 31.2030,29.8740
محطة الرمل | Raml Station | 31.2005,29.9010 | Mahatet El Raml
كوم الدكة | Kom El Dikka | 31.1960,29.9060
الأزاريطة | Azarita | 31.2050,29.9080
الشاطبي | Shatby | 31.2090,29.9150
كامب شيزار | Camp Caesar | 31.2120,29.9220 | Camp Shezar
الإبراهيمية | Ibrahimia | 31.2130,29.9270
سبورتنج | Sporting | 31.2170,29.9330
كليوباترا | Cleopatra | 31.2210,29.9370
مصطفى كامل | Mostafa Kamel | 31.2270,29.9460
رشدي | Roushdy | 31.2290,29.9510
كفر عبده | Kafr Abdo | 31.2250,29.9550
ستانلي | Stanley | 31.2340,29.9510
بولكلي | Bulkeley | 31.2320,29.9570
سابا باشا | Saba Pasha | 31.2375,29.9570
جليم | Gleem | 31.2400,29.9610
فلمنج | Fleming | 31.2340,29.9630
باكوس | Bakos | 31.2350,29.9690
زيزينيا | Zizinia | 31.2420,29.9660
جناكليس | Gianaclis | 31.2410,29.9710
سان ستيفانو | San Stefano | 31.2450,29.9680
لوران | Loran | 31.2500,29.9740 | Laurent
شدس | Schutz | 31.2390,29.9750
فيكتوريا | Victoria | 31.2480,29.9800
السيوف | El Seyouf | 31.2400,29.9980
الفلكي | El Falaki | 31.2430,30.0080
ميامي | Miami | 31.2670,29.9990
العصافرة | Asafra | 31.2700,30.0070
المندرة | Mandara | 31.2780,30.0140
المعمورة | Maamoura | 31.2880,30.0330
طوسون | Toson | 31.3000,30.0560
العوايد | El Awayed | 31.2200,29.9950
الرأس السوداء | El Ras El Soda | 31.2380,30.0180
خورشيد | Khorshid | 31.2020,30.0350
أبيس | Abis | 31.1850,29.9800
غبريال | Ghobrial | 31.2340,29.9830
حجر النواتية | Hagar El Nawateya | 31.2200,29.9760
عزبة سعد | Ezbet Saad | 31.2090,29.9390
الحضرة | El Hadara | 31.2020,29.9310
وابور المياه | Wabour El Maya | 31.2010,29.9170
أمبروزو | Ambrozo | 31.1930,29.9240
غيط العنب | Gheit El Enab | 31.1750,29.9040 | بشاير الخير
كوم الشقافة | Kom El Shoqafa | 31.1790,29.8930
القباري | El Qabbari | 31.1700,29.8790
الورديان | El Wardian | 31.1620,29.8660
المكس | El Max | 31.1470,29.8430
البيطاش | El Bitash | 31.1170,29.7920
الهانوفيل | Hannoville | 31.1000,29.7620
أبو يوسف | Abu Youssef | 31.0840,29.7420
الكيلو 21 | Kilo 21 | 31.0720,29.7280
أبو تلات | Abu Talat | 31.0560,29.7000
سيدي كرير | Sidi Kerir | 31.0150,29.6350
كينج مريوط | King Mariout | 31.0000,29.7400
مرغم | Merghem | 31.0700,29.8400
الناصرية | El Nasereya | 30.9900,29.8000
`;

const landmarks = `
مكتبة الإسكندرية | Bibliotheca Alexandrina | 31.2085,29.9095 | Library of Alexandria
قلعة قايتباي | Qaitbay Citadel | 31.2135,29.8852
مسجد المرسي أبو العباس | Abu El Abbas Mosque | 31.2056,29.8822
ميناء الإسكندرية | Alexandria Port | 31.1930,29.8830
ميدان سعد زغلول | Saad Zaghloul Square | 31.2005,29.8990
محطة مصر | Misr Station | 31.1930,29.9060
استاد الإسكندرية | Alexandria Stadium | 31.1972,29.9132
عمود السواري | Pompey's Pillar | 31.1825,29.8965
جامعة الإسكندرية | Alexandria University | 31.2095,29.9130
كلية الهندسة | Faculty of Engineering | 31.2065,29.9245
نادي سبورتنج | Sporting Club | 31.2135,29.9345
محطة سيدي جابر | Sidi Gaber Station | 31.2185,29.9425
ميدان فيكتور عمانويل | Victor Emmanuel Square | 31.2145,29.9455
نادي سموحة | Smouha Club | 31.2110,29.9520
جرين بلازا | Green Plaza | 31.2065,29.9650
جامعة فاروس | Pharos University | 31.2040,29.9600
حدائق أنطونيادس | Antoniades Gardens | 31.2030,29.9480
كارفور سيتي سنتر | City Centre Alexandria | 31.1680,29.9330 | كارفور; Carrefour
الموقف الجديد | Moharam Bek Bus Station | 31.1790,29.9160
ميدان الساعة | El Saa Square | 31.2420,29.9860
قصر المنتزه | Montaza Palace | 31.2870,30.0170
الأكاديمية العربية | Arab Academy | 31.3080,30.0660 | AAST
مطار برج العرب | Borg El Arab Airport | 30.9250,29.6900 | المطار; Airport
استاد برج العرب | Borg El Arab Stadium | 30.9990,29.7290
الجامعة المصرية اليابانية | Egypt-Japan University | 30.8600,29.5650 | E-JUST
المنطقة الصناعية ببرج العرب | Borg El Arab Industrial Zone | 30.8500,29.6150
المنطقة الحرة بالعامرية | Amreya Free Zone | 31.0400,29.8150
`;

export const places = placeTable({
  town: towns,
  district: districts,
  neighbourhood: neighbourhoods,
  landmark: landmarks,
});
