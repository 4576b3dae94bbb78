<!-- Built by models/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="124"
    android:viewportHeight="124">
    <group android:translateX="-94" android:translateY="10">
        <path
            android:pathData="M0 90H164L161 73C150 73 141 70 134 66L102 81L106 73L97 72L130 53C146 61 170 59 178 46C182 38 175 32 167 35C154 40 142 47 130 53C142 43 160 38 165 26C170 13 179 7 189 9C195 10 200 14 201 19L209 23L201 27C199 31 201 36 200 42C198 58 187 69 171 72L175 90H320"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="8" />
    </group>
</vector>
