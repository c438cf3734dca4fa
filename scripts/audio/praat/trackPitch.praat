# Tracks the pitch of decoded clips. The settings are the same for every voice and tone.
# Job columns: pcmPath, sampleRate. Prints one JSON array of frames per job.

form Track pitch
    text jobsPath
endform

include printPitchFrames.praat
include readPcm.praat

jobs = Read Table from tab-separated file: jobsPath$
for row to object [jobs].nrow
    @readPcm: object$ [jobs, row, "pcmPath"], object [jobs, row, "sampleRate"]
    pitch = To Pitch: 0.01, 75, 500
    @printPitchFrames
    appendInfoLine: ""
    removeObject: readPcm.sound, pitch
endfor
