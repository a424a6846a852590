// Conditions. Naming one is a diagnosis, unless harmless.js excuses the phrase around it ("flu shot").

const infections = `
  infection, infected, virus, viral, bacterial, fungal, contagious, infectious, fever, feverish, febrile
  pyrexia, flu, influenza, covid, coronavirus, rsv, hmpv, cmv, noro, norovirus, rotavirus, adenovirus, adeno
  rhinovirus, parvo, paraflu, gastro, gastroenteritis, croup, croupy, bronchiolitis, bronch, bronchi
  bronchitis, pneumonia, whooping cough, pertussis, # day cough, strep, staph, mrsa, gbs, scarlatina
  tonsillitis, quinsy, chickenpox, pox, varicella, shingles, measles, mumps, rubella, roseola, slapped cheek
  slap cheek, hfm, hfmd, hand |? foot |? and? mouth, foot and mouth, coxsackie, herpangina, herpes, cold sore
  impetigo, school sores, ringworm, threadworm, pinworm, tapeworm, scabies, lice, headlice, nits, molluscum
  wart, verruca, candida, oral thrush, conjunctivitis, pinkeye, pink eye, sticky eye, stye, meningitis
  meningococcal, sepsis, septic, uti, urti, uri, lrti, cystitis, cellulitis, abscess, mono, lyme, malaria
  dengue, tuberculosis, tb, giardia, salmonella, e coli, listeria, campylobacter, c diff, botulism, tetanus
  polio, hepatitis, appendicitis, lurgy, kawasaki, poisoning, poisoned, athlete 's foot, swimmer 's? ear
  sinusitis, paronychia, parasite, mastitis
  tummy/stomach/sickness/vomiting/gut/belly/nursery/daycare/creche/kindy/viral/winter/sick bug, d and v
  head/chest/common/stinking/streaming/heavy/rotten/summer/snotty cold, daycare/nursery plague/crud, illness
`;

const allergiesAndSkin = `
  allergy, allergies, allergic, anaphylaxis, anaphylactic, intolerance, intolerant, cmpa, cmpi, mspi, fpies
  eoe, coeliac, celiac, hayfever, asthma, asthmatic, reactive airway, eczema, dermatitis, psoriasis, urticaria
  cradle cap, acne, milia, prickly heat, heatstroke, sunstroke, heat exhaustion/stroke, sunburn, sunburnt
  sunburned, nappy/diaper/heat/drool/dribble/milk/yeast/contact/sweat/drug rash, haemangioma, hemangioma
  stork bite/mark, port wine stain, mongolian .. spot, erythema, vitiligo, alopecia, frostbite, chilblain
  hypothermia, hypothermic, atopic, keratosis, dairy/gluten/lactose/milk/food/egg/soy sensitivity/overload
`;

const digestionAndGrowth = `
  reflux, refluxy, gerd, gord, colic, colicky, constipation, constipated, impacted, impaction, dehydrated
  dehydration, jaundice, jaundiced, anaemia, anaemic, anemia, anemic, deficiency, deficient, malnourished
  malnutrition, undernourished, rickets, diabetes, diabetic, hypoglycaemia, hypoglycemia, hernia, fissure
  pyloric, intussusception, hirschsprung, crohn, ibs, indigestion, heartburn, ulcer, haemorrhoid, hemorrhoid
  tongue/lip/cheek tie/tied, failure/failing to thrive, ftt, faltering growth, arfid, pica, dyschezia
  oral/feeding/bottle aversion, trapped wind/gas, teething, hypothyroid, hypothyroidism, obesity, encopresis
  car/travel/motion/sea sickness/sick, carsick, toddler 's? diarrhea, growing pains, enuresis, malabsorption
`;

const prematurity = `
  nec, rop, bpd, cld, ivh, pvl, pda, vsd, pfo, rds, ttn, hie, pphn, iugr, sga, chd, svt, apnoea, apnea, apneic
  of prematurity, chronic lung, respiratory distress, brain bleed, bleed on/in @owner brain, hydrocephalus
  bradycardia, tachycardia, arrhythmia, heart/innocent murmur, hole in @owner heart, hypertension
  pneumothorax, collapsed lung, laryngomalacia, floppy larynx/airway, atresia, hypoxia, hypoxic, cyanotic
  brue, sids, aspirating, aspiration, aspirated, immature/underdeveloped lungs/gut/airway/liver/digestive
  heart failure, kidney/liver failure, cystic, sickle cell, pku, g # pd, haemophilia, hemophilia
  immunocompromised, duct @be? @adverb? open
`;

const developmentAndNerves = `
  autism, autistic, asd, asperger, adhd, neurodivergent, neurodiverse, neurotypical, on the spectrum, spd, ocd
  dyslexia, dyslexic, dyspraxia, dyspraxic, apraxia, dld, gdd, tourette, mutism, stammer, stutter, lisp, palsy
  cp, epilepsy, epileptic, seizure, convulsion, infantile spasms, migraine, hypotonia, hypotonic, hypertonia
  hypermobile, hypermobility, spasticity, spina bifida, trisomy, fragile x, torticollis, plagiocephaly, plagio
  flat head, sensory processing, sensory seeker/issue, nonverbal, non verbal, hyperactive, depression, ptsd
  speech/language/motor/developmental/global/development/growth/cognitive/social delay/regression, insomnia
  night terror, disability, disabled, impairment, impaired, breath holding spell, anxiety disorder, tic !tac
  learning difficulty/difficulties, special/additional needs, @have a/another fit !of
`;

const senses = `
  glue ear, otitis, hearing/vision/sight loss, deaf, deafness, hard of hearing, lazy eye, amblyopia
  strabismus, astigmatism, nystagmus, myopia, cataract, glaucoma, ptosis, short/long/near/far sighted
  nearsighted, farsighted, shortsighted, longsighted, colour/color blind, colourblind, colorblind
  blocked/clogged tear? duct, perforated/burst/ruptured ear/eardrum
  fluid in/on/behind @owner? .. ear/eardrum/lung/brain, tooth decay, cavity, cavities, caries, overbite, cleft
`;

const injuriesAndOthers = `
  concussion, concussed, fracture, fractured, sprain, sprained, dislocated, dislocation, whiplash, greenstick
  pulled/nursemaid 's? elbow/muscle, hip dysplasia, ddh, clicky hip, clubfoot, club foot, talipes, scoliosis
  flat feet/footed, bow legs/legged, knock knees/kneed, pigeon toed, irritable hip, ingrown, ingrowing, cyst
  tumour, tumor, cancer, leukaemia, leukemia, lymphoma, benign, malignant, undescended, hypospadias, hydrocele
  granuloma, syndrome, disease, disorder, defect, congenital, hereditary, autoimmune, chronic, inflammation
  first/second/third/# degree burn, internal bleeding, brain damage/injury, nerve damage, adhesion, fistula
  perthes, osgood, sandifer, dravet, rett, angelman, prader, digeorge, noonan, marfan, ehlers, pierre robin
  duchenne, craniosynostosis, gastroschisis, tetralogy, coarctation, cardiomyopathy, volvulus, malrotation
  hsp, itp, purpura, pectus, syndactyly, phimosis, torsion, chalazion, mastoiditis, quinsey, epiglottitis
  pleurisy, gianotti, pityriasis, tinea, intertrigo, naevus, nevus, keloid, kernicterus, galactosaemia
  galactosemia, hyperinsulinism, thalassaemia, testicle/testis/testes .. not come/descended/dropped
  dead/impacted tooth, shin splints, toddler 's? fracture
`;

export const condition = [
  infections,
  allergiesAndSkin,
  digestionAndGrowth,
  prematurity,
  developmentAndNerves,
  senses,
  injuriesAndOthers,
].join('\n');

/** Ordinary words that name a condition only when a child has, catches or is suspected of one. */
export const vagueCondition = `
  cold !@coldThing, bug !@bugThing, thrush, worms, yeast, murmur, squint, hives, anxiety, reaction, delay
  sensitivity, chill !out/day/morning/afternoon/time/evening, downs, wind, gas, sniffles, corona, rota
  blockage, obstruction, regression, condition
`;

export const coldThing = `
  drink, water, milk, bottle, bath, shower, flannel, cloth, washcloth, compress, pack, day, morning, night
  walk, one, snap, lunch, dinner, tea, pasta, toast, hand, feet, nose, wind, weather, start, spoon, teether
  wet, swim, cucumber, breakfast, picnic, afternoon, evening, outside, out, air, floor, room, house, pizza
  chicken, tap, and wet/rainy/windy/frosty/sunny, rainy, windy, frosty, wipe, ice, yoghurt, yogurt, spell
  front, slice, cup
`;

export const bugThing = `
  hunt, hotel, book, spray, jar, net, catcher, sticker, box, kit, costume, bite, toy, in a/his/her, on, under
`;
