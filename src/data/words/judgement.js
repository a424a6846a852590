// Rating health, growth, intake or development.

export const judgement = `
  underweight, overweight, obese, underfed, overfed, underfeeding, overfeeding, undereating, overeating, stunted
  under/over weight/fed/feeding/nourished, underdeveloped, abnormal, abnormally, abnormality, abnormalities, atypical
  thriving !at/in/on, not thrive, unhealthy, bill/picture of health, normal limits/range, healthy range/weight/size/baby/boy/girl/rate
  @child/@be/@seem/@them @adverb? @adverb? healthy/hydrated/nourished, fit and well/healthy, fit as a fiddle, fighting fit, right as rain
  on the mend, out of the woods, fully/full recovered/recovery, @child @linking/@have @adverb? recovered/recovering/stable/deteriorating/deteriorated/improving/critical !from/at
  @child @linking better |/now/today/than, back to full health/strength, over the worst, turn+ a/the corner, life threatening
  nothing @adverb? serious/sinister/major/concerning/worrying, nothing @adverb? wrong with @them/@ailment/@part, cause/reason for/to concern/alarm/worry, red flag
  nothing to worry/be about/worried/concerned, age appropriate .. @skill/skills, meet+/met/hit+/miss+/reach+/smash+/ace+/nail+ all? of? @owner/every/several/some? .. milestones
  @measured @measureTail? @measureTail? @linking @rating, @measured @measureTail? @have/@be @adverb? @trend, @measured @adverb? @adverb? @firmRating/fine/good/great/perfect/low/high/ok |
  @measured @measureTail? @be on the low/high/small/slow/light/heavy/big/short/thin/weak side, @child @be @adverb? on the small/light/heavy/skinny/thin/short/chubby/slow side
  @firmRating/poor/low/high/good/great/excellent/slow/weak/perfect/steady/elevated/raised/limited/strong/rapid weight/growth/gain/temperature/iron/tone/intake/oxygen/sats/hearing/eyesight/vision/bilirubin/reflexes/muscle/blood/development/head/health/hydration/levels !five/chair
  @outerPart/@output @measureTail? @linking @firmRating/fine/ok/clear/perfect/weak/tight/uneven/misshapen/healing, @outerPart/size @linking too big/small/large/flat/short/long/stiff/thin !for/to
  @child/'s @linking? @adverb? @adverb? delayed/behind/ahead/advanced/lagging/regressing/regressed/gifted |/in/on/with/for/developmentally/physically/socially/verbally/compared/by !@owner? laundry/washing/schedule/bike/scooter/path/way
  fall+/fell/fallen/lag+ @adverb? behind !on/the/us/me, @child @linking on track/target !for/to, @child @linking @adverb? normal/average/typical |/for/in/and
  develop+/grow+/gain+/progress+/heal+/breathe+/track+ weight? @adverb? @adverb? @manner, gain+/put+ on? @adverb? enough/much/little/plenty
  feed+/eat+/drink+/hear+/see+/swallow+/latch+/move+ @adverb? normally/poorly/adequately/inadequately, not @adverb? gaining/growing/developing/progressing/putting !up/on
  not @adverb? put+ on .. weight, not/can @adverb? hear+/see+/breathe+/swallow+/feed+/latch+/gain+/digest+ .. properly/well/normally/efficiently
  not/barely/hardly/never @adverb? been? @intakeVerb/taking/take/getting/having .. enough, not/barely/hardly @adverb? enough @intake/@output, @child @linking eating/drinking/feeding/sleeping/gaining/getting/taking enough/plenty
  getting/get/having/taking/had/drinking/eating @adverb? enough/plenty of? milk/fluid/calorie/protein/iron/nutrient/fibre/fiber/calcium/vitamin/oxygen/sleep/breastmilk/formula/nutrition/wet !for/to
  eating/drinking/feeding/sleeping/sleeps/eats/drinks/gaining/growing/losing/weighs/napping/breathing/pooping/peeing weight? @adverb? too much/little/slowly/fast/quickly/often/long !cake/chocolate/ice/for
  too little/few @intake/@output, @be getting/having/drinking/taking/losing @adverb? too much/many @intake, lost too much weight, @intake .. @linking enough/insufficient/inadequate/adequate/sufficient !for/to
  @child @linking too thin/skinny/light/fat/chubby/floppy/pale/weak/stiff/sleepy !to/for, lack+ in? @intake, low in/on iron/vitamin/calcium/fluid/oxygen
  late/early/slow talker/walker/bloomer/developer/crawler/gainer/grower, late/slow/early to walk/talk/crawl/speak/sit/roll/gain/develop, late/slow/behind/ahead/delayed/advanced with/in/on @owner? .. @skill/walking/talking/crawling/sitting/growth/weight/words
  should/ought/supposed/meant @adverb? to? @adverb? be/have been? able? to? @skillVerb/@intakeVerb/doing/taking/having/more/bigger/heavier ... by/now/already/at/more/than
  should/ought to? weigh, drop+/fall+/fell/fallen/slip+/cross+/slid off/down/below? .. centile/percentile/curve, follow+/track+/stay+/back on/along? @owner .. curve/centile/percentile
  off the chart for/in, where @child/it should/ought/need, @child @linking doing @adverb? well/great/fine/brilliantly ... @health/medically/physically
  medically/physically/developmentally/neurologically/clinically @adverb? @rating, @symptom @measureTail? @linking @seriousness
  @output like .. @linking @firmRating, @skill/@vital wise ... @rating, @skill/speech/skills .. of a @count .. old, @skill .. at a @count .. level
`;

export const measured = `@vital, @skill, @innerPart, @medicalTest, @owner feeding/walking/talking/crawling/eating/drinking/diet/balance/posture/progress/grip/suck/swallow/results/numbers, results, levels`;

/** What may stand between a measure and its verb: "her iron levels today are". */
export const measureTail = `level, skills, gain, result, rate, reading, number, today, now, tonight, all, both, and @owner? @measured/@part, at/on/in/for @article? .. @span/@part/checkup/@clinic, test, count, @adverb`;

export const firmRating = `
  normal, healthy, typical, average, adequate, inadequate, insufficient, concerning, worrying, worrisome, alarming
  delayed, advanced, appropriate, on track/target/schedule/point, above/below/under average/normal/par/range
  within .. range/normal, in range, as expected, satisfactory, reassuring, unremarkable, excessive, spot on
`;

export const rating = `
  @firmRating, fine, good, great, ok, perfect, excellent, ideal, low, high, poor, bad, slow, behind, ahead, clear
  strong, weak, stable, steady, better, worse, improving, elevated, raised, off, terrible, awful, brilliant
  fantastic, amazing, lagging, limited, immature, borderline, a concern/worry/problem, where it/they, right
  too fast/quick/small/big/little/much/tight, laboured, labored, irregular, dangerous, unsafe, safe, solid, wrong
  beautiful, rubbish, lower, higher, slower, weaker, stronger, on par, up to par/scratch, catching up, lacking
`;

export const trend = `improve+, worsen+, stall+, plateau+, falter+, regress+, deteriorate+, caught/catching up, normalised, normalized, stabilised, stabilized, tanked, slowed, slowing, matured`;

export const manner = `
  normally, well, nicely, beautifully, perfectly, fine, properly, poorly, slowly, steadily, typically, appropriately
  as expected, as @child/it should, on track/schedule, brilliantly, great, ok, badly, like @child should
`;

export const seriousness = `
  serious, mild, severe, minor, harmless, nothing, superficial, dangerous, @firmRating, fine, improving, healing
  healed, worse, better, no big deal, under control, too high/low, high, not a concern/worry/problem, common
`;

/** A conclusion in any sentence about health. */
export const verdict = `
  @be/@seem @adverb? @adverb? normal/harmless/concerning/worrying/dangerous/serious/unusual/reassuring, dangerously, worryingly, alarmingly
  totally/perfectly/completely/all normal/fine, back to normal, no concern, not a concern/worry, nothing wrong, on track, too high/low
  above/below average, unusually, excessively, could be better
`;

/** A conclusion beside anything that grows, develops or is taken in. */
export const comparison = `
  for @owner/a/an corrected/adjusted/actual/gestational? age/size/height/weight/gestation/length, for corrected/adjusted/age
  for a/an @count .. old/olds/weeker, for a/an @count years/months, for a/an preemie/premmie/prem/newborn, for a baby/child/toddler/kid/boy/girl of? his/her/this/that/their/born
  than/as .. should/ought/recommended/average/peers, than/as a/an .. old should, than other/most babies/kids/children/toddlers/#, than/what @child need
  compared to/with other/most/@owner .. peers/babies/kids/children/age/toddlers/years/olds/class, ahead/behind of? @owner/other/most .. age/peers/curve/babies/kids/children
  normal/typical/average/expected/appropriate/common/unusual/enough/plenty at/for @owner/#/@count .. age/stage/weeks/months, recommended amount/daily/intake
  right/normal/healthy/ideal/safe amount, under/below/above/over what, not normal/healthy/right for
`;
