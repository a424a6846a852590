// The people, places and procedures of health care.

export const clinician = `
  doctor, gp, pediatrician, paediatrician, ped, paed, pedi, pcp, physician, nurse, np, midwife, health visitor
  hv, mchn, mch, chn, consultant, specialist, surgeon, registrar, neonatologist, neo, cardiologist, cardiology
  cardio, neurologist, neurology, neuro, dermatologist, dermatology, derm, allergist, immunologist
  audiologist, audiology, optician, optometrist, ophthalmologist, ophthalmology, orthoptist, dentist, ent, gi
  gastroenterologist, ortho, pulmonologist, pulm, endocrinologist, urologist, radiologist, sonographer
  geneticist, psychologist, podiatrist, dietitian, dietician, nutritionist, physio, physiotherapist, therapist
  pathologist, speechie, slt, slp, pt, ot, osteopath, osteo, chiropractor, chiro, pharmacist, chemist
  paramedic, ibclc, lc, lactation, helpline, healthdirect, poison control, medic, medical, neonatal
  obstetrician, ob, surgical, outreach, plunket, tresillian, karitane, child health, reg
`;

export const clinic = `
  hospital, clinic, er, ed, a and e, emergency, urgent care, walk in centre/center/clinic, out of hours, ooh
  after hours, minor injuries, nicu, scbu, picu, icu, special care, ambulance, pharmacy, ward, triage
`;

export const medicalTest = `
  x ray, xray, ultrasound, scan, mri, ct, echo, ecg, ekg, eeg, swab, biopsy, screening, checkup, exam, pcr
  lft
  blood/hearing/eye/urine/stool/skin/prick/sweat/sight/vision/lab/newborn test/check/sample/screen/result/culture
  heel prick, swallow/sleep study, assessment, evaluation, eval, referral, second opinion, asq, apgar, bloods
  month/year/week/well/health/weight check/review, check up, car seat test/challenge
`;

export const procedure = `
  surgery, operation, op, stitches, grommet, tonsillectomy, ear tubes, therapy, physio, physiotherapy
  treatment, early intervention, transfusion, phototherapy, ventilator, vent, iv, drip, cast, splint, brace
  harness, feeding/ng/g tube, ng, hearing aid, cochlear, orthotics, patching, shunt, laser, vaccine
  vaccination, jab, vax, immunisation, immunization, imms, mmr, booster !seat, injection, dose, dosage, puffs
  @owner/# shots/needles, month/week shots/needles, high/low flow, bili lights/blanket, rehab, eye patch
  helmet therapy, stitching, glue+ shut/closed, circumcision, frenotomy, snip, division, caffeine, tube feed+
`;

export const remedy = `
  @medicine, @homeRemedy, @procedure
  @owner/new cream/drops/syrup/gel/spray/tablets/lotion/helmet/glasses/tubes
`;

/** What parents hold responsible for a child being out of sorts. */
export const irritant = `
  @medicine, @procedure, @allergen, formula, teeth, tooth, molar, gum, wind, gas, tummy, ear, pollen
  my diet/milk
`;

export const clinical = `@clinician, @clinic, @medicalTest`;

/** Anything that makes a sentence one about health. */
export const health = `@symptom, @condition, @vital, @innerPart, @medicine, @skill`;

/** Booking, fetching and paperwork: plans that mention health without concluding anything. */
export const errand = `
  appointment, booked, booking, rebook+, reschedule+, schedule+, cancelled, canceled
  pick+ up/@them !a/something, collect+, buy, bought, ordered, to order, refill+, restock, to pack, packed
  packing, form, paperwork, insurance, letter, email+, record, red/blue book, parking, car park, the bill
  receipt, diary, run+/ran out/low, drop+ @them, drop+ off !a/the, waiting room, remind+, reminder
  write/wrote/written down, question, logged, call/ring/phone us/me/back, @be due, label+, batteries, battery
  sticker, photo, lollipop, fridge, cupboard, shelf, bag, results .. @future
  will/to @adverb? be? weigh+/measure+/check+/recheck+/visit+/phone+/call+/ring+/ask+/mention+/coming/send/post/email/review+ !days/weeks/months/a/time/ages/years
  will give/take/bring/drive/see/do @them/@owner/us, will have @owner .. @procedure/@medicalTest
  will/to be a @clinician, @be on/at monday/tuesday/wednesday/thursday/friday/#
  @procedure/@medicalTest will be in/on/at/next
  please/must/should pack/bring/buy
`;

/** A clinician's word, reported: "the nurse thinks", "according to the GP", "we were warned". */
export const clinicalView = `
  @clinician/@clinic/team .. @reporting, @reporting the/our/his/her/my? @clinician, according to .. @clinical
  per the? @clinician
  we .. told/warned/advised/reassured ... @part/@progress/@treatment/@ailment/treat/weakness
  they @adverb? @reporting ... @part/@treatment/@ailment, | @clinician line? | !#/@clinician
  | they @reporting |
`;

export const reporting = `
  say+, said, think, thought, reckon+, feel, felt, believe+, explain+, warn+, describe+, told, tell, reassure+
  mention+, predict+, expect+, hope+, suspect+, agree+, want+, would like, rate+, declare+, pronounce+
  assure+, consider+, doubt+, hopeful, confident, sure
`;
