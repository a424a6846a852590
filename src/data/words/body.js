// The child's body, and what can be seen or measured on it. None of these is a conclusion by itself.

/** Parts that come up in play as much as in illness. */
export const outerPart = `
  head, forehead, face, cheek, chin, eye, ear, nose, mouth, lip, tongue, tooth, teeth, neck, shoulder, arm
  elbow, wrist, hand, finger, thumb, nail, tummy, belly, bottom, bum, leg, knee, ankle, foot, feet, toe
  toenail, @owner back
`;

/** Parts that are rarely named unless health is the subject. */
export const innerPart = `
  skin, scalp, skull, fontanelle, soft spot, brain, eyelid, eardrum, gum, molar, canine, jaw, palate, throat
  tonsil, adenoid, gland, lymph, sinus, sinuses, airway, chest, lung, heart, stomach, gut, bowel, bladder
  kidney, liver, spleen, appendix, thyroid, hip, spine, bone, collarbone, rib, joint, muscle, ligament, nerve
  retina, blood, cord, stump, belly button, groin, foreskin, testicle, penis, willy, vulva, enamel, valve
  ventricle, immune, immunity, digestion, digestive, tibia, femur, duct
`;

export const part = `@outerPart, @innerPart`;

export const output = `
  poo, poop, stool, wee, pee, urine, nappy, nappies, diaper, bm, bowel movement, snot, mucus, phlegm, output
`;

export const symptom = `
  rash, rashes, rashy, spots, spotty, blotch, blotches, blotchy, hives, welt, redness, swelling, swollen
  swell+, puffy, puffiness, puffed up, lump, bumps, bruise+, blister+, scab+, scar+, wound, graze, sores, sore
  soreness, itch+, itchy, itchiness, flare+, flaky, crusty, weepy, ooze+, pus, discharge, gunk, gunky, goopy
  inflamed, birthmark, mole, pimple, bleed+, bled, nosebleed, blood, bloody, irritation, irritated, chapped
  dryness, cough+, wheeze+, wheezy, wheeziness, stridor, breathless, breathlessness, retraction, congestion
  congested, snotty, sniffle, sniffly, snuffle, snuffly, sneezing, sneezes, snoring, hoarse, croaky, phlegm
  mucus, mucusy, mucousy, chesty, runny/blocked/stuffy/streaming nose/eyes, bunged/blocked/backed up, grunting
  rattle in, vomit+, puke+, throw+/threw/thrown/spit+/spat/chuck+ up, spitup, spew+, posset+, sick, sickness
  nausea, nauseous, retch+, gagging, diarrhea, the runs/squits/trots, gassy, gassiness, wind/gas pain, bloat+
  cramp+, straining, pain, painful, ache+, achy, headache, earache, toothache, tummyache, stomachache
  bellyache, discomfort, temperature, shivers, shivering, chills, sweats, lethargic, lethargy, drowsy
  drowsiness, listless, floppy, floppiness, dizzy, dizziness, faint+, limp+, twitch+, tremor, spasm, jerks
  jerking, stiffness, arching, paleness, yellowness, desat+, brady, bradys, bradies, symptom, injury, injuries
  drooling, dribbling, hiccups, ear pulling/tugging, pull+/tug+ at? @owner ear, weight loss/dip/drop
  losing/lost weight, head tilt/lag/banging, bedwetting, toe walking, poor/low/no/lost appetite/feeding/gain
  off @owner food/feed/milk/bottle, breakout
  red/rosy/flushed/raw/dry/rough/cracked/yellow/watery/sticky/upset/bad/funny/dodgy/sore @part/patch/patches/mark
  green/black/loose/runny/hard/watery/explosive/frothy/dark/pale/slimy/acidic/smelly/orange/red @output
  @part @linking red/raw/dry/yellow/blue/purple/watery/upset, flat spot, bald patch
  the/that/this/her/his burn/cut/bite/sting/bump, yellow tinge/tint/colour/color, blue spell/episode
  staring spell/episode, breathing problem/trouble/issue
  tummy/skin/ear/chest/feeding/bowel/gut trouble/problem/issue/upset, broke/break+/came/come out in, blowout
  choke+, sicker, puke, sicky, sicked up, vom, spews, spewy, chucks, scratches, scrape
  the/that/this patch/patches on/behind/of, eye/eyes .. drift+/wander+/crossing, head shape, flat side
  turn+/went/go/going blue/dusky/grey/gray/floppy, dusky, spells, mottled, mottling, stammering, stuttering
  limpness, clammy, overheat+, burning up, sleepiness, tummy/belly @be? hard/swollen, weakness, tenderness
  numbness, tightness, wind |/at/and/is, mark/marks/spots/patches/stains on @owner @part, a bump like/on/that
  screaming after feed/bottle, scarring, black eye, shiner, shaky, shakes, jittery, jitters, gag
  @part blew/blown/ballooned/puffed up, big belly, yellowing, yellow should/will, low sugar/sugars, tummy pain
  the trots
`;

/** What a clinic measures or tests. */
export const vital = `
  weight, height, bmi, growth, gain, circumference, centile, percentile, temperature, pulse, heartbeat
  heart/breathing/respiratory rate, breathing, sats, saturation, oxygen, blood pressure/sugar/count/work
  bloods, bloodwork, labs, bilirubin, bili, iron, ferritin, haemoglobin, hemoglobin, glucose, platelets
  sodium, crp, hearing, eyesight, vision, reflexes, muscle tone
  @owner tone/levels/sugars/length/sight/vitals/obs/gait/latch, intake, appetite, hydration
  head size/shape/control, health, core strength, milk transfer, fluid, lead level, cholesterol
  blood gas/gases, co #, urine output, hip/kidney/liver/lung function, birth weight, weight gain
  @owner levels, bone age/density, oxygen need/requirement, | tone !of/deaf, | understanding
  receptive/expressive
`;

/** What develops with age. */
export const skill = `
  speech, language, development, developmentally, milestone, motor, vocabulary, vocab, communication
  cognition, cognitive, coordination, comprehension, social/verbal skills, eye contact, attention span, pincer
  pronunciation
`;

export const skillVerb = `
  walk+, talk+, crawl+, sit+, roll+, stand+, babble+, speak+, point+, smile+, wave+, cruise+, wean+, say+
  sleep+ through, pull+ up/to, hold+ @owner head, potty/toilet trained, bear+ weight
`;

export const intakeVerb = `
  eat+, ate, eaten, drink+, drank, drunk, feed+, fed, sleep+, slept, nap+, gain+, grow+, grew, grown, weigh+
  nursing, wee+, pee+, poo+, poop+, breathe+, put+ on
`;

export const intake = `
  milk, breastmilk, formula, fluid, calorie, protein, nutrient, nutrition, solids, sleep, feed, oz, ounce, ml
  wet/dirty @output/ones, wets, fibre, fiber, iron, calcium, vitamin, weight, oxygen, hindmilk, words, diet
`;

/** Being out of sorts, which is medical only when something taken in or given is blamed. */
export const unrest = `
  fussy, fussiness, fussing, unsettled, irritable, irritability, cranky, crankiness, grizzly, grumpy, clingy
  crying, screaming, miserable, restless, waking, wakings, wakeups, sleepy, sleepiness, hyper, wired, windy
  uncomfortable, off, bad/rough/poor night/sleep, not sleeping/eating/feeding, refusing, squirmy, scratching
`;

export const ailment = `
  @symptom, @condition, @vital, @innerPart, @owner wind/gas/tummy/ear/poo/poop/stool/cold
`;
export const progress = `
  @vital, @skill, @skillVerb, @intakeVerb, @intake, @part, @output, small, big, tall, short, tiny, heavy
  light, thin, skinny, size
`;
