// Naming, suspecting or ruling out a condition.

export const diagnosis = `
  @condition, diagnose+, diagnosis, undiagnosed, misdiagnosed, test+ positive/negative, positive/negative for
  test/swab/result/culture/checkup/pcr/lft/rat/sample/screen/screening .. positive/negative
  positive/negative test/swab/result/checkup
  come/came/coming/going/gone/went down with !world/thing/@them/@bystander/@owner/me/us/a/#
  come/came/coming/@be down with a/the @vagueCondition, sickening/brewing for? something
  fight+/fought off? something
  @have/caught/catching/picked .. something going/from @adverb? round/around/daycare/nursery
  caught/catch+ it/something/whatever/what off/from, caught/catch+/got whatever
  @have/caught/catch+/getting/developed/developing/fighting/over/with/nursing/battling/starting @adverb? @oneOf @severity? @severity? cold/bug/thrush/murmur/squint/chill/blockage @illnessEnds
  pick+ up @oneOf @severity? cold, pick+ up @oneOf @severity? bug from/at/off/somewhere, full of a? cold
  bug .. going/doing the? round/around
  @have/caught @adverb? @severity? thrush/worms/anxiety/downs/corona/rota/yeast/add/piles
  @hedge it? @be? @adverb? @oneOf? @severity? @vagueCondition @illnessEnds !outside/out
  it/this/that @be @adverb? @adverb? a @severity? cold/squint/murmur/reaction @illnessEnds
  it/this/that/patches @be @adverb? thrush/worms/hives/anxiety/yeast
  just/only a @severity? cold/bug @illnessEnds, his/her/another/first/this @severity? cold @illnessEnds
  thrush in/on @owner @part, cold/thrush @be @adverb? back/gone/worse/better/clearing
  sign/symptom/case/bout/touch/start/beginning/onset/end/# of @oneOf? @severity? @vagueCondition
  @child/@be/@seem/@become @adverb? @adverb? ill/unwell/poorly/crook/sickly, under the weather
  @child @be @adverb? @adverb? sick |/with/again/today/since
  @have/running/spiked/spiking a @severity? temperature !of/#/check/reading/taken
  broken/broke/break/cracked/torn/tore/twisted/strained @owner? left/right/little/big? arm/leg/wrist/ankle/bone/collarbone/elbow/finger/toe/nose/rib/foot/thumb/skull/ligament/tibia/femur/jaw
  @part @linking broken/torn/blocked/enlarged/inflamed/perforated/damaged/twisted/bulging/blind
  enlarged/inflamed/damaged/weak/lazy/leaky @part, nothing @be? broken, no broken bones, no breaks/fractures
  @child @be @adverb? blind, @have @adverb? a/an @severity? reaction, sensitive to @allergen/milk/formula
  react+ badly/to @allergen/@remedy/something/formula/milk
  @hedge .. @owner? teeth/tooth/molar @be? coming/moving/|/again/bothering
  it @be @adverb? @owner? teeth/molar, @hedge @adverb? @owner ear/tonsils/chest/appendix |/again
  sensory/neurological/genetic/hormonal/cardiac/behavioural/behavioral/digestive/respiratory issue/problem/condition/thing/cause/difficulty/difficulties
  heart/skin/lung/kidney/eye/medical/underlying/bowel condition/problem
  something @be? @adverb? wrong with @them/@owner, @be @adverb? genetic/neurological/hormonal/psychosomatic
  @symptom ... @hedge a/an/some? .. bite/sting/burn/reaction/bug/cold
  @symptom @linking a/an? flea/mosquito/insect/bug/spider/bedbug bite
  @symptom/@part/patches @linking thrush/hives/worms/yeast |/according/and/again/apparently/not/i
  it @be @adverb? @adverb? @owner ear/tummy/appendix/tonsil/chest/sinus/sinuses/gut/adenoid/gum |/again/that/playing/acting/i
  tummy/stomach/chest/ear/sinus/throat thing/upset |/that/going/again/from/i
  @child has/got someone 's? |/and/like/too
  @clinical/genetics .. confirm+/suspect+/found/mention+/query/queried someone, someone as a possibility
  born with .. @part, hole in @owner @innerPart, @hedge .. growth spurt
  turn+/develop+ into something ... @health, @symptom ... turn+/develop+ into something
  not broken ... @part/@symptom, @part/@symptom ... not broken
  @symptom @linking a/an? .. gland/node/bite/cyst/blister/boil/callus
  react+ to the/some/that? @allergen/@remedy, rule+ out ... cause, touch/bit of something |/going/i/and
  @count month/months sleep? regression, name for it | someone
  @be going round/around ... got/has/caught it, same bug .. had/has/as, those/these/they/it @be .. bed/flea/mosquito/insect bug? bite, not a bite/sting/break/bruise |, heat bump/spot
  @part @be only/just jammed/bruised/twisted/grazed/sore/strained/tired, cutting .. teeth/tooth/molar ... @hedge/@symptom/hence
`;

export const oneOf = `
  a, an, another, the, that, this, some, his, her, my, our, yet another, a bit/touch of a?, some sort/kind of
  's
`;

export const severity = `
  mild, slight, bad, nasty, awful, terrible, horrible, little, small, severe, serious, minor, moderate
  full blown, first, second, third, new, same, big, proper, real, wee, tiny, massive, huge, regular, normal
  simple, # hour, lingering, early, high, low grade, raging, heart, separation, social, skin, right, yucky
  dreadful, stinker of a
`;

/** What may follow "a cold" or "a bug" when it is an illness, and not a cold drink or a bug in a jar. */
export const illnessEnds = `
  |, again, and, but, so, from, off, or, that, which, since, this, last, today, now, too, already, at, for
  with, coming, brewing, starting, though, not, i, he, she, we, they, poor, bless, right, all, as, is, 's, has
  of, going, according, apparently, really, after, to, rather, then, lol, ugh, thankfully, nothing, finally
  thing
`;

/** A conclusion when a clinician, a clinic or a test is in the same sentence. */
export const finding = `
  rule+ out, rule+ it/that out, all clear, confirm+ !the/our/his/her/for/appointment, detected, suspect+
  came/come/@be back? @adverb? clear/clean/normal/fine/negative/positive/abnormal
  show+/reveal+/found/find/spotted/heard/saw/see/picked no/nothing
  show+/reveal+/found/heard/hear/spotted/noticed .. @vagueCondition/fluid/hole/bleed/break/crack/damage/shadow/mass/problem/issue/crackles/narrowing
  say+/said/think/reckon+/call+ it? @be? @adverb? a/an? @vagueCondition @illnessEnds
  pass+/fail+ @owner .. test/screen/screening/check/exam/assessment/checkup/@medicalTest
  flying colours/colors
  @be @adverb? @adverb? happy/pleased/concerned/worried/satisfied/thrilled/impressed/delighted with/about/by @owner? how/@progress/progress/everything
  not @adverb? concerned/worried/bothered, no concern/worries/issue/problem, @have concerns, flag+
  sign+ .. off
  say+/said/think/reckon+/told .. @child/everything/all/it/@part @linking fine/ok/well/good/great/perfect/nothing/doing/small/big/behind/ahead/slow/tight/weak/strong
  everything/all @linking? fine/ok/good/perfect/well, grade/stage #/@count
  came/come back @adverb? good/perfect/great/ok
`;

/** Guessing at what something is. A conclusion beside an ailment, errands aside. */
export const opinion = `
  @hedge it/this/that/they/those/these @be @adverb? !@symptom/#
  @symptom @be @adverb? just/only/probably/likely/definitely/maybe/actually a/an/the/from/some/her/his
  sign/symptom/indication of, suggest+ a/an/that/it/he/she, point+ to a/an, consistent with, typical of
  mean/means @child/it, must/might/could/may be, rule+ out, not sure if/whether
`;
