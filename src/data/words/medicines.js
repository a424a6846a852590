// Medicines and remedies. Saying that one was given is fine; urging it or crediting it is not.

const painAndFever = `
  paracetamol, acetaminophen, ibuprofen, aspirin, calpol, calprofen, nurofen, tylenol, motrin, advil, panadol
  dymadon, panamax, feverall, brufen, painkiller, pain relief/reliever/killer, morphine, codeine, bonjela
  anbesol, orajel, calgel, dentinox, camilia, ashton and parsons, difflam, emla, sm #, genexa
`;

const againstInfection = `
  antibiotic, amoxicillin, amoxycillin, amox, amoxil, augmentin, amoxiclav, penicillin, flucloxacillin
  fluclox, azithromycin, zithromax, cefalexin, cephalexin, keflex, cefdinir, omnicef, ceftriaxone, rocephin
  cefaclor, trimethoprim, nitrofurantoin, bactrim, septra, nystatin, nilstat, daktarin, canesten, lotrimin
  mupirocin, bactroban, fucidin, chloramphenicol, chlorsig, tamiflu, antiviral, antifungal, antiseptic, ovex
  vermox, combantrin, permethrin, hedrin, neosporin, polysporin, savlon, germolene, betadine, synagis
  beyfortus
`;

const breathingAndAllergy = `
  antihistamine, piriton, piriteze, benadryl, zyrtec, zirtek, claritin, claratyne, clarityn, allegra, xyzal
  telfast, phenergan, cetirizine, loratadine, epipen, epi pen, jext, auvi q, anapen, adrenaline, epinephrine
  inhaler, puffer, spacer, nebuliser, nebulizer, neb, ventolin, salbutamol, albuterol, asmol, flovent
  flixotide, clenil, qvar, pulmicort, atrovent, montelukast, singulair, flonase, nasonex, steroid
  prednisolone, pred, redipred, orapred, dex, dexamethasone, decongestant, saline, fess, calpol plug, vicks
  vaporub, snufflebabe, olbas, zarbee, hyland, mucinex, robitussin, dimetapp, sudafed, tixylix, benylin
  oxygen, o #, cpap, surfactant, caffeine, diuretic, furosemide, lasix, spironolactone, diuril, sildenafil
  propranolol, digoxin
`;

const digestion = `
  gaviscon, omeprazole, losec, prilosec, nexium, prevacid, lansoprazole, famotidine, pepcid, ranitidine
  zantac, antacid, mylanta, tums, infacol, colief, mylicon, simethicone, gripe water, infant 's? friend
  carobel, thickener, movicol, miralax, osmolax, laxido, cosmocol, lactulose, coloxyl, parachoc, senna
  senokot, docusate, laxative, stool softener, suppository, suppositories, enema, glycerin, dioralyte
  pedialyte, hydralyte, gastrolyte, electrolyte, rehydration, zofran, ondansetron, imodium, probiotic, biogaia
  culturelle, domperidone
`;

const skin = `
  hydrocortisone, cortisone, eumovate, betnovate, elocon, advantan, sigmacort, dermaid, daktacort, timodine
  protopic, eucrisa, emollient, ointment, sudocrem, bepanthen, metanium, desitin, aquaphor, calamine, poxclin
  epaderm, diprobase, cetraben, doublebase, oilatum, dermol, hydromol, zerobase, dermeze, arnica, zinc
`;

const others = `
  medicine, medication, drug, prescription, vitamin, multivitamin, supplement, iron, folic acid, ferrous
  sytron, abidec, dalivit, pentavite, poly vi sol, fer in sol, maltofer, ferro, ddrops, fortifier, phosphate
  calcium, fluoride, melatonin, insulin, keppra, phenobarbital, phenobarb, diazepam, midazolam, valproate
  epilim, baclofen, gabapentin, clonidine, ritalin, thyroxine, levothyroxine, synthroid, creon, ursodiol
  botox, eye/ear/nose/nasal/gas/wind/iron drops/spray/gel, barrier/nappy/diaper/steroid cream, lozenge
  sedative, cough syrup/mixture/medicine, flecainide, captopril, enalapril, amlodipine, warfarin, heparin
  chlorothiazide, hydrochlorothiazide, bosentan, levetiracetam, lamotrigine, carbamazepine, oxcarbazepine
  topiramate, vigabatrin, clobazam, diastat, buccolam, methylphenidate, guanfacine, desmopressin, oxybutynin
  glycopyrrolate, cyproheptadine, periactin, ursodeoxycholic, nirsevimab, palivizumab, dupixent, tacrolimus
  elidel, cefixime, cefuroxime, cefprozil, clindamycin, ivermectin
  nurofen/calpol/panadol/tylenol/motrin/advil/gaviscon for children/kids/infants/babies
`;

export const medicine = [painAndFever, againstInfection, breathingAndAllergy, digestion, skin, others].join(
  '\n',
);

/** The shapes that a medicine comes in. */
export const medicineForm = `
  cream, gel, drops, syrup, spray, tablet, pill, powder, granules, sachet, lotion, mixture, liquid, balm, rub
  suspension, solution, capsule, paste, patch, gummy, gummies, chewable, elixir, wash, shampoo, oil, melts
`;

/** Not medicines, but tried as cures. */
export const homeRemedy = `
  prune, prune/pear juice, honey, humidifier, vaporiser, vaporizer, steam, steamy
  oat/oatmeal/salt/lukewarm bath, coconut/olive oil, cold/cool/warm compress/flannel/air, ice pack, amber
  chamomile, moisturiser, moisturizer, vaseline, aveeno, fluids, bicycle legs, tummy massage, snot sucker
  nosefrida, suction+, wet wrap, fibre, fiber, hypoallergenic, hydrolysed, hydrolyzed, neocate, nutramigen
  alimentum, elecare, pepti, alfamino, neosure, nutriprem, enfacare, infatrini, pediasure
  dairy/lactose/gluten/soy/soya/egg free, elimination diet
  comfort/soy/soya/gentle/sensitive/thickened/special/different/new/calorie/preemie formula
  formula switch/change, switch+/change+ @owner? to? formula/milk, top up, thicken+, fortify+
  cut+/drop+/avoid+/eliminate+/remove+/stop+/ditch+ out? all? @owner? @allergen
  going/went/coming off @allergen, keep+/kept/hold+/prop+ @them upright
`;

export const allergen = `
  dairy, gluten, lactose, soy, soya, wheat, egg, nut, peanut, sesame, shellfish, cow 's? milk, allergen
`;
