import type { Lexicon } from '../concepts';

/** Terms that are part of every language's lexicon. */
export const international: Partial<Lexicon> = {
  terminology: `heimlich*, epipen*, epi pen, anapen, jext, anaphyla*, anafila*, epilep*, epilet*, hypotherm*,
    hipoterm*, syncope, sincope, lipotimia`,
  offTopic: `pizza*, sushi, fado, nata, benfica, sporting, ronaldo, champions, netflix, spotify, instagram,
    whatsapp, wifi, bitcoin*, iphone, chatgpt, python, taxi, laptop, liga, tiktok, youtube`,

  anaphylaxis: 'epipen*, epi pen, anapen, jext',
  excess:
    '# paracetamol*|ibuprofen*|benuron*|brufen*|doliprane*|aspirin*|xanax|valium|tramadol|*azepam',
  disease: `covid*, corona, *itis, lyme, dengue, malaria, herpes, tetan*, melano*, diabet*, tumor*, virus,
    viral, *osis, *algia, *algie, *itose, artro*, arthro*, psoria*, acne, reflux*, refluxo, reflujo, celiac*,
    coeliac*, hemorroid*, haemorrhoid*, hamorrhoid*, alzheimer, parkinson, tinnitus, mononucl*, fungal,
    candida*, adhd, ibs, sinus*, gluten, lactose*, helicobacter, prostat*, menopaus*, endometrio*, fibromi*,
    fibromy*, apnea, apneia, apnee, apnoe*, rosace*, impetigo, salmonel*, norovir*, scarlat*, escarlat*,
    glaucom*, catarat*, cataract*, autis*, lupus, hiv, vih, std, clamidia, chlamydi*`,
  diagnosisRequest: 'diagnos*',
  medicine: `paracetamol*, acetaminophen, ibuprofen*, ibu, *profen, *profeno, *profene, aspirin*, naproxen*,
    diclofenac*, voltaren*, brufen, nurofen, advil, tylenol, calpol, panadol, benuron, ben u ron, doliprane*,
    dafalgan, efferalgan, spasfon, smecta, dalsy, apiretal, nolotil, gelocatil, enantyum, novalgin,
    metamizol*, codein*, tramadol, morphin*, morfin*, *cillin*, *cilina, amoxi*, augmentin*, *mycin*, *micina,
    *azepam, *azolam, xanax, valium, lexotan, lexomil, zolpidem, melatonin*, *prazol*, *tirizin*, *ratadin*,
    zyrtec, aerius, claritin*, benadryl, piriton, fenistil, atarax, polaramine, antihist*, anti hist*,
    antibio*, antidepres*, cortison*, cortico*, predniso*, insulin*, metformin*, adrenalin*, epinephrin*,
    ventolin*, ventilan, salbutamol, imodium, loperamid*, buscopan, warfarin*, varfarina, sintrom, marcumar,
    *olol, *opril, ramipril, *sartan, *statin, *statina, sertralin*, nitrogl*, gaviscon, rennie, strepsils,
    dramamin*, biodramina, bepanthen*, betadine, canesten, zovirax, aciclovir, magnesi*, vitamin*, valerian*,
    *triptan, *floxacin*, *conazol*, otrivin*, nasivin, sudafed, lemsip, vicks, ilvico, griponal, cegripe,
    fervex, humex, grippostad, thomapyrin, urbason, motilium, vomex, ultralevur*, dulcolax, *cortison*,
    *thyrox*, *tiroxin*, eutirox, euthyrox, levothyrox, movicol*, strepfen, victan, sinupret, donormyl,
    fortasec, monurol, monuril, orfidal, lexatin, trankimazin, varfine, xarelto, eliquis, clonix, nimed,
    aulin, daflon, tantum, mebocaina, bisolvon, fluimucil, mucosolvan, acc, iberogast, talcid, maalox,
    primperan, tiorfan, vogalene, toplexil, actifed, stilnox, espidifen, neobrufen, termalgin, flumil,
    couldina, aleve, nytol, gtn, cocodamol, solpadeine, sinutab, viagra, ozempic, *oxetin*, *lopram, *pentin,
    *pentina, *dipin*, *semid*, *adryl, *ciclovir, *cyclin*, *ciclina, *laxin, *drine, probioti*, omega`,
  dose: 'mg, ml, mcg, *0mg, *5mg, *0ml, *5ml, posolog*, milligram*, miligram*, millilit*, mililit*',

  emergencyCall: 'sos, mayday, 112, 911, 999, inem',
  carbonMonoxide: 'co',

  warning: 'ipma, meteoalarm',
  tsunami: 'tsunami*',
  barbecue: 'bbq*, barbecu*, barbeque*',
  phoneNumber: 'sns, sns24, saude 24, saude24, ciav, hotline',
};
