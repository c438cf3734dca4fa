# Imposes a pitch contour and a duration on each syllable by PSOLA.
# Job columns (times are in seconds of the input; lists are separated by spaces):
#   pcmPath                          overwritten with the result
#   sampleRate
#   pulseTimes                       the glottal pulses
#   pitchTimes, pitchFrequencies     the target pitch
#   durationTimes, durationFactors   the target duration, relative to the input
#   speedRatio                       the result is resampled to play this much faster

form Resynthesize syllables
    text jobsPath
endform

include readPcm.praat

jobs = Read Table from tab-separated file: jobsPath$
for row to object [jobs].nrow
    sampleRate = object [jobs, row, "sampleRate"]
    speedRatio = object [jobs, row, "speedRatio"]

    @readPcm: object$ [jobs, row, "pcmPath"], sampleRate
    duration = Get total duration
    # The result of this analysis is replaced below, so a coarse time step suffices.
    manipulation = To Manipulation: duration, 75, 260

    pulses = Create empty PointProcess: "pulses", 0, duration
    @readList: "pulseTimes"
    Add points: readList.values#
    plusObject: manipulation
    Replace pulses

    pitchTier = Create PitchTier: "pitch", 0, duration
    @addPoints: "pitchTimes", "pitchFrequencies"
    plusObject: manipulation
    Replace pitch tier

    durationTier = Create DurationTier: "duration", 0, duration
    @addPoints: "durationTimes", "durationFactors"
    plusObject: manipulation
    Replace duration tier

    # Overlap-add draws random window lengths for unvoiced parts; the seed makes it deterministic.
    random_initializeWithSeedUnsafelyButPredictably (1)
    selectObject: manipulation
    resynthesized = Get resynthesis (overlap-add)
    Override sampling frequency: sampleRate * speedRatio
    resampled = Resample: sampleRate, 50
    Scale peak: 0.9
    Save as raw 16-bit little-endian file: object$ [jobs, row, "pcmPath"]

    removeObject: readPcm.sound, manipulation, pulses, pitchTier, durationTier
    removeObject: resynthesized, resampled
endfor

# Parses a column of the current job into readList.values#.
procedure readList: .column$
    .texts$# = splitByWhitespace$# (object$ [jobs, row, .column$])
    .values# = zero# (size (.texts$#))
    for .index to size (.texts$#)
        .values# [.index] = number (.texts$# [.index])
    endfor
endproc

# Adds the points in two columns of the current job to the selected tier.
procedure addPoints: .timesColumn$, .valuesColumn$
    @readList: .timesColumn$
    .times# = readList.values#
    @readList: .valuesColumn$
    for .index to size (.times#)
        Add point: .times# [.index], readList.values# [.index]
    endfor
endproc
