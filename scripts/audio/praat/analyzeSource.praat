# Cleans source recordings, then finds their pitch and glottal pulses.
# Job columns: pcmPath (overwritten with the cleaned signal), sampleRate, pitchFloor.
# Prints one JSON line per job. Times are in seconds, and an unvoiced frame has frequency 0.

form Analyze source recordings
    text jobsPath
endform

include printPitchFrames.praat
include readPcm.praat

jobs = Read Table from tab-separated file: jobsPath$
for row to object [jobs].nrow
    @readPcm: object$ [jobs, row, "pcmPath"], object [jobs, row, "sampleRate"]
    # The recordings have a DC offset, which would defeat trimming by level.
    Subtract mean
    highPassed = Filter (pass Hann band): 65, 0, 20
    # Treble gain: 0 dB at 1.5 kHz, rising to 5 dB at 5 kHz.
    sound = Filter (formula): ~ self * 10 ^ (5 * min (max ((x - 1500) / 3500, 0), 1) / 20)
    Scale peak: 0.5
    Save as raw 16-bit little-endian file: object$ [jobs, row, "pcmPath"]

    pitchFloor = object [jobs, row, "pitchFloor"]
    pitch = To Pitch (cc): 0.005, pitchFloor, 15, "no", 0.02, 0.35, 0.02, 0.6, 0.2, 260
    appendInfo: "{""pitchFrames"":"
    @printPitchFrames

    selectObject: sound, pitch
    pulses = To PointProcess (cc)
    pulseCount = Get number of points
    appendInfo: ",""pulseTimes"":["
    for pulse to pulseCount
        time = Get time from index: pulse
        appendInfo: if pulse > 1 then "," else "" fi, fixed$ (time, 6)
    endfor
    appendInfoLine: "]}"

    removeObject: readPcm.sound, highPassed, sound, pitch, pulses
endfor
