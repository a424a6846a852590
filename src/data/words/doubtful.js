// Reasons to leave typed text out of a draft. Unlike the other lists, these lean towards a false alarm:
// a note that is left out is still in the Timeline.

/** Harmless phrases whose words would otherwise raise a doubt. */
export const everydayPhrase = `
  tummy time, belly laugh+/giggle/flop+/crawl+, skin to skin, on @owner/@bystander 's? chest
  pumpkin/veggie/strawberry patch, to/from the park/beach/library/shop/store/garden/window, treasure/toy chest
  by heart, my/our heart, heart melt+, melt+ .. heart, heart shaped/sticker, a heart |, love heart
  belly button, kidney bean, finger food/paint+/puppet/feed+/sandwich, fish/toast/chicken/sponge finger
  hand/foot print/puppet, head/shoulders |? shoulders/knees, ear to ear, head to toe, face paint+, paint+ face
  high five/chair, pincer grip/grasp, fine/gross motor play/activity/game, sign language, prune juice/puree
  spot/spots the/a/or, ice/whipped/sour cream, cream cheese, maple/golden syrup, olive/coconut oil
  sensory play/bin/class/room/tray/table/bag/bottle/session/toy/time/box/group, baby sensory
  good morning/night/boy/girl/job/day/time/fun
  cold/hot day/morning/water/outside/chocolate/dog/cross/wheels/air/milk/things
  great grandma/grandpa/nan/nana/granny/grandad/aunt/day/time/fun, think @child @be a/an @bystander
  nothing recorded, as well, well done, would not, could not, @child/i/we will not, can not wait/cope/believe
  egg and spoon, first tooth/teeth, tooth fairy, brush+/clean+ @owner? own? teeth, teeth brush+
  sticky/muddy/messy/little/tiny hand/finger/face/feet/toe, wrong feet/foot, bare feet/foot/bum/bottom
  too cute/funny/sweet/adorable/busy/excited, dummy/paci/pacifier fairy, leap+ off/into/from
  steam train/engine, bug hunt/hotel, left hand/foot, right hand/foot
  bottom shuffle+/step/stair/drawer/shelf/of, head first, | typical |, wee man/one/girl/boy/lad/lass/soul
  the length of, due date, knitted/paper/pink/red/felt heart, gum tree/leaf/leaves/nut/boot, all gums, cast as
  when @child @be big/bigger, if we/he/she/i could, tree surgeon, chicken/lamb/beef liver/skin/heart
  artichoke/palm/romaine heart, pork/beef/spare/short/lamb rib, bone broth, steak and kidney
`;

const healthWords = `
  @condition, @symptom, @vital, @innerPart, @medicine, @procedure, @clinical, @skill, @firmRating, @trend
  @medicineDoubt, ill, illness, unwell, poorly, crook, sickly, hurt+, ouch, injure+, wound, burn+, burnt
  sting+, stung, choke+, gag+, sneezing, breath, breathe+, pale, flushed, clammy, sweaty, weak, stiff, numb
  blind, germ, lurgy, sniffles, thrush, yeast, squint+, murmur, anxiety, anxious, reaction, react+, sensitive
  sensitivity, tolerate+, delay, regression, leap, spurt, condition, problem, issue, trouble, difficulty
  concern+, worry+, risk, harm+, damage+, danger, dangerous, toxic, heal+, cure+, recover+, remedy, suffer+
  struggle+, diagnose+, confirm+, negative, positive, result, test+, sign of, premature, preemie, premmie
  prem, corrected, adjusted, gestation, born with/without, thrive+, develop+, nourish+, diet
  wind/gas !chime/blew/blowing/up/in/station, windy !day/walk/morning/afternoon/at/out/and, gassy, piles |
  fits |, a fit !of, funny turn, a/his/her/this/that/the/another cold/bug/chill |, his/her cold/bug
  @have/@be worms/downs/pandas/crabs, the runs/bends, purple crying, episode !of, tie/tied |, latch+, supply
  cluster, off colour/color, not @adverb? himself/herself/themselves/right/well/great/good/ok, out of sorts
  run down, weigh+, gain+, kg, lb, pound !the/on, growing !up/in/on, sensory, stim+, tic, blockage, blocked
  patch/patches on/of, scratch+, bitten, bites on/from/all, catching |, caught it/something/what/whatever
  going round/around |/at/nursery/daycare, down with !@them/me/us/@bystander, picked up something
  cutting .. tooth/teeth, level, @be/came/come back .. high/low, @linking high/low/raised |, count @be
  number .. @be/came, reading @be/was, difficulties, later in life, so early |, weeker, incubator, isolette
  additional/special needs, lifelong, @owner dressing !gown/up/table, born @adverb? early/small/at
  the yellow |, bland, tires, obs, sneezy, pick+ it up at/from/off, come/came down with
  same/that/this/nasty/little bug !under/on/in/crawling, bug/flea/mosquito/insect/spider/tick/heat bite/bump, a/the bite |/on/mark, bump !into/down/along/in, a/the/that mark, the matter
  going/doing the? round/around !the/in/and/with/on, got/has/had it |/too/now/again, @allergen @be/does/did, on/off/down/up the chart/curve/scales, off the monitor, on course, emergency
  flatten+/bend+/shape+/strain+/rot+/ruin+/damage+/stretch+/weaken+/strengthen+/straighten+/jam+/trap+/twist+ @owner @outerPart, in/on the eye/ear |/will/sorts/works/helps/clears, sort/fix/clear/shift it |/out/right
`;

const hedges = `
  probably, possibly, possible, likely, unlikely, suspect+, reckon+, i/we/they/@bystander @adverb? not? think
  | think, think @child/it/this/that @be/@have, guess, presumably, might, may !#, must, seem+, maybe, perhaps
  could be, could have a/an/been, sound+ like, wonder+, turn+ out, according to, sure it/that/he/she, bet
  doubt+, @be @adverb? stranger |/again/after/and/but
  @have/caught/suspected/developing/against/despite/of @article? @adverb? stranger |/again/and/but/in/on/too/like/now/since/so
  his/her stranger |/is/has/was/again/and
  stranger @be/@have @adverb? back/gone/worse/better/returned/spread/over/here
  | stranger again/day/strikes/it, living/dealing/home with stranger |
  could !hear/see/smell/watch/not/barely/have/just/listen/stare/cry/eat/reach/find/get/do/go, | stranger 's |
  @have a name for it, protect+ @them from
`;

const ratings = `
  normal, abnormal, serious |, mild !curry/cheddar/cheese/salsa/chilli, severe, worse, worst |
  poor !@child/dog/cat/daddy/teddy/old/thing, properly |, for @owner/a age/size, at @owner age
  @child @linking behind/ahead/fine/ok/well/better/slow/late/small/tiny/thin/fat/heavy/light/short/big/huge/tall/strong/perfect/clear/chubby/chunky/yellow/blue/hot/warm/grey/gray/low/off/early |/for/in/on/with/now/again/compared/and/today/side
  doing @adverb? well/fine/great/ok/better/badly/brilliantly, all @be? clear/fine/well/ok/good |
  nothing wrong/to, something .. wrong/off/up |, compared, than other/most/expected, on the .. side |
  @outerPart/@output @linking !covered/full/painted/out/up/in/on/my/@adverb
  @outerPart/@output turn+/point+/stick+/bend+/cross+/drift+/wander+/tilt+/lean+/drag+/click+/roll+/give/gave/do/does/will/can
  flat/lazy/bad/wonky/crooked/crossed/bent/broken/twisted/pulled/tight/short/loose/club/hot/red/pink/blue/yellow/funny/wet/dry/cracked/dead/stuck/rotten/small/large/low/high/runny/split @outerPart
  hole/water/something in @owner @outerPart, @output .. fine/ok/good/bad
  not @adverb? hear/see/feel !@them/it/the/a/any/me/us/why, not .. yet, still not/no/can
  where @child/it should, it @be @adverb? @adverb? @article @outerPart, @outerPart thing, starving
  too much/little/few !fun/cake/sugar/excitement/glitter/for/to/paint
  stranger @linking behind/ahead/fine/ok/well/better/slow/small/tiny/thin/heavy/light |/for/in/on/with/now/again
  behind/ahead of? the? other/others/rest, suit+ @them/@owner @outerPart, @have/@be stranger 's |
  for @owner tummy/belly/ear/eye/teeth/neck/head/leg/feet
  @owner tummy/belly !and/|/in/on/for/to/at/with/while
`;

const adviceAndForecasts = `
  should, ought, need/needing !a/an/new/the/my/coffee/to, no need/point, best/better/safe/time to, better off
  recommend+, advise+, avoid+, worth !it/every/the
  @prompt give/keep/try/stop/start/use/take/avoid/cut/switch/rest/leave/let/watch/wait/offer/feed/make/get/hold/ice/lay/skip/push/wake/put !up/out @them/it/@owner/some/more/off/on/an/to/giving/feeding
  will !thing, going to @change/be/get/need/have/end/take/leave, expect+ !a, chance of/that/@child, grow+ out
  outgrow+, catch+ up !with, in time |, eventually |, on it 's own, by itself, for life, go/going away
  we .. told/warned, wait and see, treat+ it/@them/this, leave it alone/be, monitor+ it/@them, keep+ an eye
  bound/meant/supposed/due to, in order |, | please !|, @firmUrging, @firmExplaining, | do not, stick to
  @prompt pop/stick/stay/continue/carry/lie/wrap/dress/bathe/apply @them/it/@owner/to/on, | say+ @bystander |
  | offer/give/try/keep/avoid/use water/milk/fluids/less/smaller/plenty
  going to !the/a/an/@owner/bed/school/nursery/daycare/see/visit/miss/love/marry/stranger/sleep/swimming/town/@bystander/play/kindy/preschool
  i say we, we wait, wait until/it, before seeing/calling/ringing, cut back/down/out
  @prompt sit/stand/run/rub/prop/raise/elevate/rinse/soak/sponge/cool/massage with/@them/it/@owner
  steamy, steam !train/engine, vapour, vapor, bark+ start+/stop+/begin/began, when/if the barking
`;

const causes = `
  cause+, due to, down to !the/#, thanks to, blame+, culprit, trigger+, fault, equals, related
  explain+ the/why/it, effect, affect+, agree+ with, disagree+ with, did/does/doing the trick/job, kick+ in
  wore/worn/wearing off, worked/works/working/helped/helps/helping |/wonders/a/already/loads/so/really
  made/making .. difference, clear+ up/it, bother+, set+ @them/it off, brought/bring+ it/@them on/out/down
  sorted/fixed @them
  @followUpCause, @followUpForecast
`;

/** Any one of these keeps a text out. */
export const doubt = [healthWords, hedges, ratings, adviceAndForecasts, causes].join('\n');

export const medicineDoubt = `
  @owner/new/some/more cream/drops/syrup/gel/spray/tablets/lotion/powder, pill, sachet, plaster, bandaid
  bandage+, humidifier, hypoallergenic, fluids, dairy/lactose/gluten/soy/soya/egg free .. for/from/until/now
  off/no/without dairy/gluten/soy/soya
`;

/** Everyday subjects that become medical once they are rated, explained or advised on. */
export const bodily = `
  eat, eats, eating, drink, drinking, feed, feeding, sleep, sleeping, napping, nursing, grow+, grown, milk
  formula, breastmilk, solids, oz, ounce, ml, @allergen, @output, pooping, peeing, walking, talking, crawling
  sitting, babbling, speaking, words, tummy, belly, tooth, teeth, ear, eye, bottom, bum
  @unrest !the/to/@owner/a/in/on/at/with/and/for/it/|
`;

/** Rating, explaining or advising, in words too common to doubt by themselves. */
export const weighing = `
  enough, too !|, less, fewer, plenty, barely, hardly, better, well, badly, fine, slow, slowly, late
  behind |/on/with/in, ahead |/on/with/in, should, need, needs, because, since, why, makes/making/made @them
  gives/giving/gave @them .. @unrest, help/helps/helped @them/@owner, would be/help/do, lack+, only .. for
  good/great/bad/excellent/perfect/strong eater/feeder/sleeper/drinker/talker/walker/amount/for, than
  @linking good/great/bad/perfect/amazing/terrible/excellent/brilliant/early/ok, right amount, @linking from
`;

/** A child's own words, which need not be in any vocabulary when they stand in quotation marks. */
export const babyTalk = `
  @child/she/he @adverb? call+/say+/said/shout+/yell+/named/pronounce+/announce+/whisper+/sing+/sang
  | calls/says/said/named, new/first word, word for
`;

/** Where an unknown word can only be a place or an object. */
export const plainObject = `
  in/at/into/onto/through/under/inside/behind/across/around/beside/along the/a/an @looks? stranger
  at @owner? @bystander 's stranger, @handling @article @looks? stranger
  dressed/dressing up? as a/an/the stranger, @looks stranger, pretend+ to be a/an stranger
  play+ stranger with
`;

export const handling = `
  ate, bang+, bake+, built, build+, chase+, climb+, drew, draw+, fed, hug+, kick+, kiss+, lit, lick+, named
  paint+, pat+, pet+, plant+, play+, rode, sang, stack+, threw, visit+, watch+, wore, wave+ at/to, carry+
  drove, hid, chose, stole, dug, cuddle+
`;

export const looks = `
  toy, wooden, plastic, knitted, stuffed, homemade, cardboard, favourite, favorite, fluffy, sparkly, giant
`;

/** Saying how someone is, as opposed to what they did. It needs a homely word to be quoted. */
export const stative = `@child/it/this/that/they/everything/things @adverb? is/are/'s/has/can`;

/** Words that make a statement homely, besides the things and foods of the everyday vocabulary. */
export const homely = `
  happy, happiest, cute, cutest, funny, funniest, hilarious, love+, proud, sweet, sweetest, adorable, cheeky
  obsessed, favourite, favorite, clever, kind, silly, gorgeous, beautiful, best, joy, magic, official
  officially, excited, fun, first, new, learned, learnt, discovered, found, @skillVerb, said, laugh+, giggle+
  dance+, sing+, clap+, play+, jump+, climb+, count+, hug+, kiss+, cuddle+, call+, name+, asleep, awake
  @count, @bystander, thing
`;
