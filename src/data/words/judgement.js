// Rating health, growth, intake or development.

export const judgement = `
  underweight, overweight, obese, underfed, overfed, underfeeding, overfeeding, undereating, overeating
  stunted, under/over weight/fed/feeding/nourished, underdeveloped, abnormal, abnormally, abnormality
  abnormalities, atypical, @child/'s/and/@adverb @be? @adverb? thriving !at/in, | thriving, not thrive
  @child/| @linking? unhealthy, bill/picture of health, normal limits/range
  healthy range/weight/size/baby/boy/girl/rate
  @child/@be/@seem/@them @adverb? @adverb? healthy/hydrated/nourished, fit and well/healthy, fit as a fiddle
  fighting fit, right as rain, on the mend, out of the woods, fully/full recovered/recovery
  @child @linking/@have @adverb? recovered/recovering/stable/deteriorating/deteriorated/improving/critical !from/at
  @child @linking better |/now/today/than, back to full health/strength, over the worst, turn+ a/the corner
  life threatening, nothing @adverb? serious/sinister/major/concerning/worrying
  nothing @adverb? wrong with @them/@ailment/@part, cause/reason for/to concern/alarm/worry, red flag
  nothing to worry/be about/worried/concerned, age appropriate .. @skill/skills
  meet+/met/hit+/miss+/reach+/smash+/ace+/nail+ all? of? @owner/every/several/some? .. milestones
  @measured @measureTail? @measureTail? @linking @rating, @measured @measureTail? @have/@be @adverb? @trend
  @measured @adverb? @adverb? @firmRating/fine/good/great/perfect/low/high/ok |
  @measured @measureTail? @be on the low/high/small/slow/light/heavy/big/short/thin/weak side
  @child @be @adverb? on the small/light/heavy/skinny/thin/short/chubby/slow side
  @firmRating/poor/low/high/good/great/excellent/slow/weak/perfect/steady/elevated/raised/limited/strong/rapid weight/growth/gain/temperature/iron/tone/intake/oxygen/sats/hearing/eyesight/vision/bilirubin/reflexes/muscle/blood/development/head/health/hydration/levels !five/chair
  @outerPart/@output @measureTail? @linking @firmRating/fine/ok/clear/perfect/weak/tight/uneven/misshapen/healing
  @outerPart/size @linking too big/small/large/flat/short/long/stiff/thin !for/to
  @child/'s @linking? @adverb? @adverb? delayed/behind/ahead/advanced/lagging/regressing/regressed/gifted |/for/developmentally/physically/socially/verbally/compared/already/now/again
  fall+/fell/fallen/lag+ @adverb? behind !on/the/us/me, @child @linking on track/target !for/to
  @child @linking @adverb? normal/average/typical |/for/in/and
  develop+/grow+/gain+/progress+/heal+/breathe+/track+ weight? @adverb? @adverb? @manner
  gain+/put+ on? @adverb? enough/much/little/plenty
  feed+/eat+/drink+/hear+/see+/swallow+/latch+/move+ @adverb? normally/poorly/adequately/inadequately
  not @adverb? gaining/growing/developing/progressing/putting !up/on, not @adverb? put+ on .. weight
  not/can @adverb? hear+/see+/breathe+/swallow+/feed+/latch+/gain+/digest+ .. properly/well/normally/efficiently
  not/barely/hardly/never @adverb? been? @intakeVerb/taking/take/getting/having .. enough
  not/barely/hardly @adverb? enough @intake/@output
  @child @linking eating/drinking/feeding/sleeping/gaining/getting/taking enough/plenty
  getting/get/having/taking/had/drinking/eating @adverb? enough/plenty of? milk/fluid/calorie/protein/iron/nutrient/fibre/fiber/calcium/vitamin/oxygen/sleep/breastmilk/formula/nutrition/wet !for/to
  eating/drinking/feeding/sleeping/sleeps/eats/drinks/gaining/growing/losing/weighs/napping/breathing/pooping/peeing weight? @adverb? too much/little/slowly/fast/quickly/often/long !cake/chocolate/ice/for
  too little/few @intake/@output, @be getting/having/drinking/taking/losing @adverb? too much/many @intake
  lost too much weight, @intake .. @linking enough/insufficient/inadequate/adequate/sufficient !for/to
  @child @linking too thin/skinny/light/fat/chubby/floppy/pale/weak/stiff/sleepy !to/for, lack+ in? @intake
  low in/on iron/vitamin/calcium/fluid/oxygen
  late/early/slow talker/walker/bloomer/developer/crawler/gainer/grower
  late/slow/early to walk/talk/crawl/speak/sit/roll/gain/develop
  late/slow/behind/ahead/delayed/advanced with/in/on @owner? .. @skill/walking/talking/crawling/sitting/growth/weight/words
  should/ought/supposed/meant @adverb? to? @adverb? be/have been? able? to? @skillVerb/@intakeVerb/doing/taking/having/more/bigger/heavier ... by/now/already/at/more/than
  should/ought to? weigh
  drop+/fall+/fell/fallen/slip+/cross+/slid off/down/below? .. centile/percentile/curve
  follow+/track+/stay+/back on/along? @owner .. curve/centile/percentile, off the chart for/in
  where @child/it should/ought/need
  @child @linking doing @adverb? well/great/fine/brilliantly ... @health/medically/physically
  medically/physically/developmentally/neurologically/clinically @adverb? @rating
  @symptom @measureTail? @linking @seriousness, @output like .. @linking @firmRating
  @skill/@vital wise ... @rating, @skill/speech/skills .. of a @count .. old, @skill .. at a @count .. level
  @child/'s/@be @adverb? @adverb? sicker/healthier/weaker/iller/frail/frailer
  @intakeVerb @adverb? @adverb? enough @intake/food/veg/meat/for/to/|/today/at
  socially/verbally/physically/emotionally/cognitively @adverb? delayed/behind/advanced/ahead/immature
  safe/healthy/normal/danger/target/acceptable range/zone/level/limit
  @measured @measureTail? @measureTail? do/does/did not @linking @rating
  too few/many/little/much .. for a/an .. baby/newborn/toddler/old/preemie
  than @be healthy/normal/safe/good/recommended, @child @linking @adverb? well |/at/today/again/enough/now/in
  @child @linking .. recovered, @child/'s @be? @adverb? @adverb? on track/target ... @progress/age/@health
  @be @adverb? thriving !at/in, caught/catching up .. with/to .. babies/peers/kids/children/age/twin
  caught/catching up in/on size/weight/growth/height/length/@skill
  healthy ... girl/boy/baby/babies/child/lungs/appetite !@be
  for @owner/a/an? corrected/adjusted age ... @rating/@firmRating
  @rating/@firmRating/small/big/tiny/tall/well .. for @owner/a/an? corrected/adjusted/gestational/actual
  as stable/healthy/critical/well/frail |/this/today/for/and/but
  not @adverb? a? @adverb? well baby/boy/girl/child/bunny
  in good/great/poor/perfect/bad/excellent/rude health
  @child @linking @adverb? stronger/weaker/worse/fitter/brighter |/today/now/every/each/by/than
  @child @linking a/an @adverb? poor/bad/slow/weak/inefficient/lazy feeder/eater/gainer/drinker/nurser
  @child @adverb? @be @adverb? not @adverb? well !behaved/pleased/rested
  worryingly/dangerously/alarmingly/scarily/abnormally high/low/hot/fast/slow/thin/pale
  # degrees? @linking normal/high/low/concerning/worrying/dangerous
  tolerate+ @owner? full? feed/milk/formula/fortifier @adverb? @manner
  for a/an @count @count? weeker/weeks |/baby/and, for a/an ex/former/micro? preemie/premmie/prem |/baby/and
  @measured @measureTail? @linking nice/lovely/good and @rating, undersized
  @measured @measureTail? @adverb? @adverb? !off/right @rating |/now/today/again/this/per/say/according/for/and/but/at/imo/i
  | @seem @adverb? sicker/worse/better/healthier |/than/today/now
  | getting/taking/drinking/eating @adverb? plenty/enough |
  gain+/grow+/feed+/heal+ like a champ/weed/pro/trooper ... @clinical, gain+ like a
  | @adverb? @adverb? @firmRating/behind/ahead/small/big/on for/at @owner? #/age/adjusted/corrected/actual
  | @adverb? on track/target |/developmentally/with/per ... @progress/@clinical
  | @adverb? not? @adverb? thriving/healthy/hydrated |, age appropriate |
  @child @linking behind/ahead of? the/all/most? other/others/rest/@count
  @child @linking behind/ahead/delayed in/on/with everything/most/some/all/a
  not .. talking/saying/babbling/moving/weeing/peeing/pooing enough
  tests/test/results/numbers/everything .. came/come back @adverb? @rating
  @output @linking a/an @adverb? @firmRating/good/bad
  normal/healthy/typical/average/worrying/concerning/excessive amount/colour/color/consistency/number of/|/for
  good/great/decent/healthy/poor amount/bit of weight
  gain+/put+/lost/weigh+ .. @count ... which @linking @rating
  mild/slight/high/low/raised/bad/serious temperature, no/not sign of anything, no harm done ... @health
  @symptom ... no harm done, @owner colour/color @linking unhealthy/healthy/better/good/off/poor
  my milk/supply @linking enough/low/insufficient/poor
  starving/hungry on just/only? .. milk/formula/breastmilk, lost too much
  @clinician @be @adverb? @adverb? happy/pleased/delighted/thrilled/satisfied with @them
  @count words ... not great/good/enough/many/much, grow+ like a champ, @child @linking run down
  @child @be a/an @adverb? healthy/scrawny/sickly/puny, not filling out
  doing everything/all/what @child should
  pleased/happy with how @child @be coming/doing/growing/developing/progressing/feeding/gaining
  @child @linking fine/ok/alright in himself/herself, @child @linking fine/ok/alright/unhurt/unharmed ... bump/fall/knock/@symptom, out of danger, nothing the matter, not an emergency
  as strong/big/heavy/tall/alert/far as @child should, @output @linking too dark/pale/hard/loose/runny/few/dry, tummy/gut @linking immature/sensitive, decent/good/full volume, later than most/other, slip+/drop+/fall+/fell .. on/off/down the chart
  @be typical/usual/common for a/an breastfed/premature/newborn/formula/bottle
`;

export const measured = `
  @vital, @skill, @innerPart, @medicalTest
  @owner feeding/walking/talking/crawling/eating/drinking/diet/balance/posture/progress/grip/suck/swallow/results/numbers
  results, levels
`;

/** What may stand between a measure and its verb: "her iron levels today are". */
export const measureTail = `
  level, skills, gain, result, rate, reading, number, today, now, tonight, all, both
  and @owner? @measured/@part, at/on/in/for @article? .. @span/@part/checkup/@clinic, test, count, @adverb
`;

export const firmRating = `
  normal, healthy, typical, average, adequate, inadequate, insufficient, concerning, worrying, worrisome
  alarming, delayed, advanced, appropriate, on track/target/schedule/point
  above/below/under average/normal/par/range, within .. range/normal, in range, as expected, satisfactory
  reassuring, unremarkable, excessive, spot on |/for/at/today
`;

export const rating = `
  @firmRating, fine, good, great, ok, perfect, excellent, ideal, low, high, poor, bad, slow, behind, ahead
  clear, strong, weak, stable, steady, better, worse, improving, elevated, raised, off, terrible, awful
  brilliant, fantastic, amazing, lagging, limited, immature, borderline, a concern/worry/problem
  where it/they, right, too fast/quick/small/big/little/much/tight, laboured, labored, irregular, dangerous
  unsafe, safe, solid, wrong, beautiful, rubbish, lower, higher, slower, weaker, stronger, on par
  up to par/scratch, catching up, lacking, poorer, smaller, bigger, faster, tighter, stiffer, floppier
  good enough, up to speed, where we, a bit much, fab, grand, top notch, dodgy, iffy, off the chart
  in good shape, textbook, impressive, crap, crappy, meh, ace, lousy, pants, decent, shocking, sluggish
  appalling, stellar, pathetic, a bit off, inefficient, efficient, unhealthy, nasty, disorganised
  disorganized, uncoordinated, sloppy, shallow
`;

export const trend = `
  improve+, worsen+, stall+, plateau+, falter+, regress+, deteriorate+, caught/catching up, normalised
  normalized, stabilised, stabilized, tanked, slowed, slowing, matured
`;

export const manner = `
  normally, well, nicely, beautifully, perfectly, fine, properly, poorly, slowly, steadily, typically
  appropriately, as expected, as @child/it should, on track/schedule, brilliantly, great, ok, badly
  like @child should
`;

export const seriousness = `
  serious, mild, severe, minor, harmless, nothing, superficial, dangerous, @firmRating, fine, improving
  healing, healed, worse, better, no big deal, under control, too high/low, high, not a concern/worry/problem
  common, nasty, bad, deep, awful, angry, dreadful, ok, not too bad, scary, suspicious
`;

/** A conclusion in any sentence about health. */
export const verdict = `
  @be/@seem @adverb? @adverb? normal/harmless/concerning/worrying/dangerous/serious/unusual/reassuring
  dangerously, worryingly, alarmingly, totally/perfectly/completely/all normal/fine, back to normal
  no concern, not a concern/worry, nothing wrong, on track, too high/low, above/below average, unusually
  excessively, could be better
`;

/** A conclusion beside anything that grows, develops or is taken in. */
export const comparison = `
  for @owner/a/an corrected/adjusted/actual/gestational? age/size/height/weight/gestation/length
  for corrected/adjusted/age, for a/an @count .. old/olds/weeker, for a/an @count years/months
  for a/an preemie/premmie/prem/newborn
  for a baby/child/toddler/kid/boy/girl of? his/her/this/that/their/born
  than/as .. should/ought/recommended/average/peers, than/as a/an .. old should
  than other/most babies/kids/children/toddlers/#, than/what @child need
  compared to/with other/most/@owner .. peers/babies/kids/children/age/toddlers/years/olds/class
  ahead/behind of? @owner/other/most .. age/peers/curve/babies/kids/children
  normal/typical/average/expected/appropriate/common/unusual/enough/plenty at/for @owner/#/@count .. age/stage/weeks/months
  recommended amount/daily/intake, right/normal/healthy/ideal/safe amount, under/below/above/over what
  not normal/healthy/right for, for # months/weeks old, for a # months
  small/big/tiny/tall/short/light/heavy for #
`;

/** Words that rate. A conclusion beside something that a clinic would rate, errands aside. */
export const appraisal = `
  @firmRating, @trend, @linking @rating, @seem @adverb? @rating
  too much/little/few/many/slow/slowly/fast/thin/small/big, not enough
  happy/pleased/unhappy/thrilled/delighted/worried/concerned with/about/by, concern+, a worry
  not right/great/good/ideal, on the low/high/slow/small side, where .. should, no problem/issue/trouble
  problem/issue/trouble/difficulty with, nicely, beautifully, well |, poorly, properly, poor, excellent
  behind in/with/on, ahead in/with/on/of, good/great/bad sign/news, doing @adverb? @manner, coming along/on
  slow to, than .. would like/want/expect, than expected/ideal/normal, improvement, progress, setback
  as it/they should
`;

export const appraised = `
  @owner @vital/@skill/@innerPart, weight, growth, development, speech, hearing, sats, bilirubin, bloods
  oxygen, motor, muscle tone, breathing, temperature, eyesight, vision, iron, intake, gain, centile
  percentile
`;

/** A conclusion when it is a clinician's word. */
export const claim = `
  @appraisal, stable, doing, nothing to, no sign, @part/@vital/@skill/@symptom/@output @measureTail? @linking
  it/this/that @be @adverb? just/only/probably/nothing, @child @have a/an/some .. @part, too @rating
  @part .. @vagueCondition, @be @vagueCondition
`;
