<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE" />

    <shortcut
        android:shortcutId="hum"
        android:icon="@drawable/shortcut_hum"
        android:shortcutShortLabel="@string/hum">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="linnet://create/hum"
            android:targetPackage="app.linnet"
            android:targetClass="app.linnet.surfaces.LinkActivity" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/hum" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:shortcutId="photo"
        android:icon="@drawable/shortcut_photo"
        android:shortcutShortLabel="@string/photo">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="linnet://create/photo"
            android:targetPackage="app.linnet"
            android:targetClass="app.linnet.surfaces.LinkActivity" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/photo" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:shortcutId="type"
        android:icon="@drawable/shortcut_type"
        android:shortcutShortLabel="@string/type">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="linnet://create/type"
            android:targetPackage="app.linnet"
            android:targetClass="app.linnet.surfaces.LinkActivity" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/type" />
        </capability-binding>
    </shortcut>

    <shortcut
        android:shortcutId="capture"
        android:icon="@drawable/shortcut_capture"
        android:shortcutShortLabel="@string/capture">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="linnet://create/capture"
            android:targetPackage="app.linnet"
            android:targetClass="app.linnet.surfaces.LinkActivity" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/capture" />
        </capability-binding>
    </shortcut>
</shortcuts>
