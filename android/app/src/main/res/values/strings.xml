<resources>
    <string name="app_name">Linnet</string>
    <string name="hum">Hum a tune</string>
    <string name="photo">Snap a photo</string>
    <string name="type">Type a sentence</string>
    <string name="capture">Capture music</string>
    <string name="like">Like</string>
    <string name="unlike">Unlike</string>
    <string name="progress_channel">Songs being made</string>
</resources>
