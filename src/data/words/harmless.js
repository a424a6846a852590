// Phrases that look medical and are not conclusions. They are hidden from every rule.

/** Figures of speech, ordinary meanings, and other people's ailments. */
export const idiom = `
  cabin/football/soccer/cup/baby/spring/christmas/footy/festival/election/bluey/dinosaur/holiday/birthday/night fever
  fever pitch/dream, feverish excitement/activity/pace, went/gone/go/going/goes viral
  viral video/dance/song/trend/recipe/clip/tiktok
  contagious/infectious little? giggle/laugh/laughter/smile/grin/energy/joy/enthusiasm/excitement/chuckle/cackle
  giggle/laugh/laughter/smile/grin/energy/joy/enthusiasm/excitement/yawn/giggling/mood @linking contagious/infectious
  teething problem/trouble/issue, heart attack, heart melt+/burst+/swell+, my/our heart, by heart
  heart shaped/sticker, sick of/and, worried sick, sick day/leave/pay/beat/moves
  pain in the neck/bum/butt/backside/arse/ass, @be a real/total/right/bit? of? a? pain/headache
  such/what a pain/headache, gave/give/giving me a headache, sore loser/point/subject, sight for sore eyes
  rash guard/vest/decision/move/promise/top/shirt/choice/purchase, bee hives, cough+ up for/#, itching to
  itchy feet/jumper/sweater/label
  allergic to @owner? bedtime/nap/sleep/sleeping/napping/tidying/sock/shoe/hat/clothes/pants/trousers/morning/sharing/sitting/being/bath/monday/housework/word/coat/chores/putting/getting/staying/cleaning/listening/vegetable/anything/cot/crib
  travel/reading/dancing/swimming/acting/baking/gardening/football/music/camping/climbing/lego/love/cuddle/snuggle bug
  bath/water/room/oven/pool/outside/milk/bottle/air/nursery/sea/bedroom temperature, temperature outside
  temperature of/in the bath/water/room/pool/milk/nursery/bedroom/house
  dose of fresh/sunshine/cuddles/cuteness/reality/nature/bluey/sea/sun/grandma/love
  laughter/cuddles .. best medicine, taste of @owner own medicine, retail therapy, vitamin sea
  doctor seuss/who/brown/suess/pepper, doctor mcstuffins
  play+/pretend+ to? be? a? doctor/nurse/hospital/dentist/vet, doctor/nurse 's? kit/set/costume/outfit/bag
  toy/teddy/doll hospital/stethoscope, tone deaf, deaf ears, selective hearing/deafness, selectively deaf
  can/could not get enough, second wind, clean bill at, flat/waffle/steam/curling/cast iron, iron man
  treasure/toy chest, chest of drawers, hip hop, on my/daddy/mummy/mommy 's? hip/chest, blood orange
  kidney bean, chicken skin/liver, funny bone, dog 's? bone, skin to skin, floppy hat/ears/bunny/hair
  fit of .. giggles/laughter, sweet tooth
  healthy snack/dose/lunch/dinner/muffin/respect/competition/breakfast/option/treat/recipe/pancake
  body language, only/middle/second child syndrome, empty nest syndrome, imposter syndrome
  chronic .. thief/snacker/lateness/shortage/giggler
  case of the? giggles/zoomies/sillies/wiggles/mondays/grumps/munchies, food coma, verbal diarrhea
  emergency snack/biscuit/outfit/chocolate/stop/change/cake, good/bad/perfect/great/mint/excellent condition
  growth chart/mindset, weight of, nursing pillow/chair/bra, emotional support
  parking/sunny/favourite/favorite/picnic/hiding/best/good/shady/usual spots
  ladybird/ladybug/leopard/dalmatian/giraffe 's? spots, speed/goose bumps
  grow+/grew/grown out of/off @owner? .. @outgrown, outgrow+/outgrew/outgrown @owner? .. @outgrown
  @bystander @have/@be/caught @adverb? down? with? @article? bad/stinking/awful/terrible? @condition/cold/sick/ill/unwell/poorly/headache/bug
  |/and/but/with/despite my own? @condition/cold/headache
  pretend+ .. @have/@be @article? @condition/cold/sick/ill/poorly, poorly/sick teddy/doll/dolly/bear/bunny/toy
  @bystander 's cold/flu/migraine/hayfever/birthday, cancer research/charity/run
  nut/allergy/allergen free/friendly, mono print, speech bubble, wedding/man/little speech, sign language
  milestone card/blanket/photo
  diagnose+ @owner? stuffed/toy? teddy/doll/dolly/dinosaur/bear/bunny/dog/cat/me/daddy/mummy/mommy
  in stitches, plant/garden/tomato/flower/seedling/sunflower/business .. @be thriving
  traffic .. congested/congestion, heart .. stopped/skipped/melted/burst/broke/full
  allergic to folding/doing/washing/laundry/work
  come/came/coming/gone down with .. cup/cabin/football/baby/christmas/footy fever
  enthusiasm/energy/joy/giggle/laugh/excitement .. @linking contagious/infectious
  doctor/nurse .. say+/said teddy/dolly/doll/bunny/bear ... |, surgery from/by @bystander
  milk for my/our/the tea/coffee/cereal/pancakes
  recommend+/suggest+ the/a cafe/park/book/canteen/playground/restaurant/group/library/class/app/bakery/pub/parking
  app/phone/game/software/website/monitor @have a bug/virus
  bingo/wedding/tennis/olympic/royal/gardening/swiftie/taylor/lego/frozen/dance/disco/book/grand/final/playoff/bowl fever
  forecast/weather/rain/sky/cloud/fog/drizzle ... clear+/brighten+/ease+/pass+ up/off?
  speech at the/dinner/breakfast, speech to/about
  need+ to buy/order/collect/pack/restock/refill/pick up? more/some/the/new? @medicine
  said/told us? to come back/in on/at/next, side/back/front/main door/entrance at/of the @clinic
  remember @owner @medicine, doctor strange/dolittle/doolittle/octopus, gum tree/leaf/leaves/nut/boot
  bubble/chewing gum, cast as/a/of, tree surgeon, what the doctor ordered, vitamin/medicine cabinet/cupboard
  growth of the/a/our/her/his plant/sunflower/garden/bean/seed, height for/of the, recover+ from .. party/smile/holiday/trip/weekend/cuteness/christmas
`;

export const outgrown = `
  clothes, pyjamas, pajamas, pjs, shoe, boot, wellies, coat, sleepsuit, onesie, babygro, vest, cot, crib, seat
  bassinet, basket, dress, jumper, sweater, jacket, trousers, pants, jeans, hat, size, outfit, bag, sack
  swaddle, nappies, diaper, bouncer, pram, stroller, bike, sock, leggings, romper, carrier, tub, toy, uniform
  sandals
`;

/** Medicines and comforts that carry a condition's name. */
export const namedMedicine = `
  @condition/cold/thrush/cough/rash/gas/wind/pain @medicineForm/medicine/medication/relief/reducer/remedy/inhaler/puffer/comb/treatment
  cold and flu/cough, anti reflux/colic/viral/fungal/sickness
`;

/** Visits, tests, vaccines and objects that carry a condition's name. */
export const namedCare = `
  @condition @careNoun, @condition/hand and/| @condition @careNoun, teething @teethingThing
  anti colic/reflux bottle/teat/formula
  vaccine/jab/shot/vaccinated/immunised/immunized/vaccination/booster/injection for/against @condition
  test+/swab+/screen+/check+/scan+ @them/@part? for @article? @condition, fever scan/check
  leaflet/book/video/class/course/talk/handout/pamphlet/article/podcast/letter/email/note about/on @condition
`;

export const careNoun = `
  shot, jab, vaccine, vaccination, vax, booster, immunisation, immunization, injection, needle, spray, mist
  test, testing, swab, screen, screening, clinic, nurse, doctor, specialist, team, appointment, review, check
  checkup, assessment, evaluation, exam, scan, form, plan, action plan, questionnaire, leaflet, awareness
  season, monitor, alarm, diary, log, policy, bracelet, label, sheet, pillow, wedge, antibody, antibodies
  referral, control, consult
`;

export const teethingThing = `
  ring, toy, biscuit, cracker, rusk, wafer, necklace, mitt, mitten, bib, giraffe, keys, stick, bead, blanket
  rail
`;
