// The people, places and procedures of health care.

export const clinician = `
  doctor, gp, pediatrician, paediatrician, ped, paed, pedi, pcp, physician, nurse, np, midwife, health visitor, hv
  mchn, mch, chn, consultant, specialist, surgeon, registrar, neonatologist, neo, cardiologist, cardiology, cardio
  neurologist, neurology, neuro, dermatologist, dermatology, derm, allergist, immunologist, audiologist, audiology
  optician, optometrist, ophthalmologist, ophthalmology, orthoptist, dentist, ent, gi, gastroenterologist, ortho
  pulmonologist, pulm, endocrinologist, urologist, radiologist, sonographer, geneticist, psychologist, podiatrist
  dietitian, dietician, nutritionist, physio, physiotherapist, therapist, pathologist, speechie, slt, slp, pt, ot
  osteopath, osteo, chiropractor, chiro, pharmacist, chemist, paramedic, ibclc, lc, lactation, helpline
  healthdirect, poison control, medic, medical
`;

export const clinic = `
  hospital, clinic, er, ed, a and e, emergency, urgent care, walk in centre/center/clinic, out of hours, ooh
  after hours, minor injuries, nicu, scbu, picu, icu, special care, ambulance, pharmacy, ward, triage
`;

export const medicalTest = `
  x ray, xray, ultrasound, scan, mri, ct, echo, ecg, ekg, eeg, swab, biopsy, screening, checkup, exam, pcr, lft
  blood/hearing/eye/urine/stool/skin/prick/sweat/sight/vision/lab/newborn test/check/sample/screen/result/culture
  heel prick, swallow/sleep study, assessment, evaluation, eval, referral, second opinion, asq, apgar, bloods
  month/year/week/well/health/weight check/review, check up, car seat test/challenge
`;

export const procedure = `
  surgery, operation, op, stitches, grommet, tonsillectomy, ear tubes, therapy, physio, physiotherapy, treatment
  early intervention, transfusion, phototherapy, ventilator, vent, iv, drip, cast, splint, brace, harness
  feeding/ng/g tube, ng, hearing aid, cochlear, orthotics, patching, shunt, laser, vaccine, vaccination, jab, vax
  immunisation, immunization, imms, mmr, booster !seat, injection, dose, dosage, puffs, @owner/# shots/needles
  month/week shots/needles, high/low flow, bili lights/blanket, rehab
`;

export const remedy = `@medicine, @homeRemedy, @procedure, @owner/new cream/drops/syrup/gel/spray/tablets/lotion/helmet/glasses/tubes`;

/** What parents hold responsible for a child being out of sorts. */
export const irritant = `@medicine, @procedure, @allergen, formula, teeth, tooth, molar, gum, wind, gas, tummy, ear, pollen, my diet/milk`;

export const clinical = `@clinician, @clinic, @medicalTest`;

/** Anything that makes a sentence one about health. */
export const health = `@symptom, @condition, @vital, @innerPart, @medicine, @skill`;
